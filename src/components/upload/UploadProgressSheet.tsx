import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadProgress } from '../../services/device/uploadCalendar';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { IconBadge } from '../common/IconBadge';
import { SendProgressBar } from '../common/SendProgressBar';

interface UploadProgressSheetProps {
  slot: number;
  progress: UploadProgress;
  onCancel: () => void;
}

export function UploadProgressSheet({ slot, progress, onCancel }: UploadProgressSheetProps) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelUpload() {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <BottomSheet
      icon={<IconBadge icon="upload" size={48} />}
      title={t('upload.progressTitle', { slot })}
      secondaryAction={{
        label: t('common.cancel'),
        isDisabled: progress.stage !== 'sending',
        isBusy: isCancelling,
        onPress: cancelUpload,
      }}
      onDismiss={null}
    >
      <SendProgressBar {...progress} />
      <AppText color="onSurfaceVariant">{t(`upload.stages.${progress.stage}`)}</AppText>
    </BottomSheet>
  );
}
