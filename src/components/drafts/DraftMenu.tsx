import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { ActionMenu, type MenuAction } from '../common/ActionMenu';
import { RenameDialog } from '../common/RenameDialog';
import { useCreateDraft } from './useCreateDraft';

interface DraftMenuProps {
  draft: CalendarDraft;
  placement: 'card' | 'header';
  /** Listed before Rename, Duplicate and Delete. */
  extraActions: MenuAction[];
  onDuplicated?: (draftId: string) => void;
  onDeleted?: () => void;
}

export function DraftMenu({
  draft,
  placement,
  extraActions,
  onDuplicated,
  onDeleted,
}: DraftMenuProps) {
  const { t } = useTranslation();
  const { showSuccess, showUndo } = useSnackbar();
  const { renameDraft, deleteDraft, restoreDraft } = useRuntime().stores.drafts.getState();
  const createDraft = useCreateDraft({
    deviceId: draft.deviceId ?? undefined,
    slot: draft.targetSlot ?? undefined,
  });
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, title } = draft;

  const [duplicateDraft] = useAsyncAction(async () => {
    const { draftId } = await createDraft(t('drafts.copyTitle', { title }), draft.events);
    showSuccess(t('drafts.duplicated'));
    onDuplicated?.(draftId);
  });

  const [deleteWithUndo] = useAsyncAction(async () => {
    await deleteDraft(id);
    showUndo(t('drafts.deleted', { title }), () => restoreDraft(draft));
    onDeleted?.();
  });

  return (
    <>
      <ActionMenu
        title={title}
        accessibilityLabel={t('common.actionsFor', { name: title })}
        icon={placement === 'card' ? 'dots-horizontal' : 'dots-vertical'}
        color={placement === 'card' ? 'onSurfaceVariant' : 'onHeader'}
        actions={[
          ...extraActions,
          { label: t('common.rename'), icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          { label: t('common.duplicate'), icon: 'content-copy', onPress: duplicateDraft },
          {
            label: t('common.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: deleteWithUndo,
          },
        ]}
      />
      {isRenaming && (
        <RenameDialog
          name={title}
          onRename={(newTitle) => renameDraft(id, newTitle)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
