import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteUnreadableData } from '../../stores/actions/deleteUnreadableData';
import { Notice } from '../common/Notice';

export function UnreadableDataNotice() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirmation();
  const count = useStore(runtime.stores.storageStatus, (state) => state.unreadableCount);

  const [confirmDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('devices.unreadable.confirmTitle'),
      message: t('devices.unreadable.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteUnreadableData(runtime);
  });

  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('devices.unreadable.title', { count })}
      message={t('devices.unreadable.message')}
      actions={[{ label: t('devices.unreadable.action'), onPress: confirmDelete }]}
    />
  );
}
