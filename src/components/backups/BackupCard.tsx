import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import { formatBackupFile } from '../../domain/backup/backupFile';
import { createFileName } from '../../domain/fileName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { ActionCard } from '../common/ActionCard';
import { ActionMenu } from '../common/ActionMenu';
import { AppText } from '../common/AppText';
import { RenameDialog } from '../common/RenameDialog';
import { StatusBadge } from '../common/StatusBadge';

export function BackupCard({ backup, onRestore }: { backup: Backup; onRestore: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showUndo } = useSnackbar();
  const { services, stores } = useRuntime();
  const { saveBackup, deleteBackup } = stores.backups.getState();
  const [isRenaming, setIsRenaming] = useState(false);
  const { name, source, profiles, calendars } = backup;

  const [shareBackup] = useAsyncAction(() =>
    services.fileService.shareFile({
      fileName: createFileName(name, 'json'),
      mimeType: 'application/json',
      content: formatBackupFile(backup),
    }),
  );

  const [deleteWithUndo] = useAsyncAction(async () => {
    await deleteBackup(backup.id);
    showUndo(t('backups.deleted', { name }), () => saveBackup(backup));
  });

  const contentTexts = compact([
    profiles.length && t('backups.content.profiles', { count: profiles.length }),
    calendars.length && t('backups.content.calendars', { count: calendars.length }),
    backup.timeZone && t('backups.content.timeZone'),
    backup.clock && t('backups.content.clock'),
  ]);

  return (
    <>
      <ActionCard
        icon="archive-outline"
        title={name}
        description={`${source.serialNumber} · ${formatDate(parseISO(backup.createdAt), 'd MMM yyyy, HH:mm')}`}
        badge={
          backup.calendarOrigin === 'drafts' && (
            <StatusBadge
              tone="warning"
              label={t(calendars.length > 0 ? 'backups.fromDrafts' : 'backups.noCalendars')}
            />
          )
        }
        actions={[
          { label: t('restore.title'), icon: 'backup-restore', onPress: onRestore },
          { label: t('common.share'), icon: 'share-variant-outline', onPress: shareBackup },
        ]}
        menu={
          <ActionMenu
            title={name}
            icon="dots-horizontal"
            accessibilityLabel={t('common.actionsFor', { name })}
            actions={[
              {
                label: t('common.rename'),
                icon: 'pencil-outline',
                onPress: () => setIsRenaming(true),
              },
              {
                label: t('common.delete'),
                icon: 'delete-outline',
                isDestructive: true,
                onPress: deleteWithUndo,
              },
            ]}
          />
        }
        onPress={onRestore}
      >
        {contentTexts.length > 0 && (
          <AppText color="onSurfaceVariant">{contentTexts.join(', ')}</AppText>
        )}
      </ActionCard>
      {isRenaming && (
        <RenameDialog
          name={name}
          onRename={(newName) => saveBackup({ ...backup, name: newName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
