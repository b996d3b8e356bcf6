import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { importBackup, type ImportFailure } from '../../stores/actions/backup/importBackup';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { FloatingButton } from '../common/FloatingButton';
import { IconBadge } from '../common/IconBadge';

export function ImportBackupButton() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useSnackbar();
  const [refusal, setRefusal] = useState<{ fileName: string; kind: ImportFailure } | null>(null);
  const closeRefusal = () => setRefusal(null);

  const [pickBackup] = useAsyncAction(async () => {
    closeRefusal();
    const file = await runtime.services.fileService.pickFile();
    if (!file) return;
    const result = await importBackup(runtime, file);
    if (result.kind === 'imported') {
      showSuccess(t('backups.import.done', { name: result.backup.name }));
    } else setRefusal({ fileName: file.fileName, kind: result.kind });
  });

  return (
    <>
      <FloatingButton
        icon="file-import-outline"
        label={t('backups.import.action')}
        onPress={pickBackup}
      />
      {refusal && (
        <BottomSheet
          icon={<IconBadge icon="file-alert-outline" tone="error" size={48} />}
          title={t('backups.import.refusedTitle')}
          subtitle={refusal.fileName}
          secondaryAction={{ label: t('common.close'), onPress: closeRefusal }}
          primaryAction={{ label: t('backups.import.pickAgain'), onPress: pickBackup }}
          onDismiss={closeRefusal}
        >
          <AppText>{t(`backups.import.refusals.${refusal.kind}`)}</AppText>
        </BottomSheet>
      )}
    </>
  );
}
