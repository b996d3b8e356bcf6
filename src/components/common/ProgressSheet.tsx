import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { IconBadge } from './IconBadge';
import { SendProgressBar } from './SendProgressBar';

interface ProgressSheetProps {
  icon: IconName;
  title: string;
  stageText: string;
  sentCount: number;
  totalCount: number;
  canCancel?: boolean;
  onCancel: () => void;
}

export function ProgressSheet({
  icon,
  title,
  stageText,
  canCancel = true,
  onCancel,
  ...counts
}: ProgressSheetProps) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);

  function requestCancel() {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <BottomSheet
      icon={<IconBadge icon={icon} size={48} />}
      title={title}
      secondaryAction={{
        label: t('common.cancel'),
        isDisabled: !canCancel,
        isBusy: isCancelling,
        onPress: requestCancel,
      }}
      onDismiss={null}
    >
      <SendProgressBar {...counts} />
      <AppText color="onSurfaceVariant">{stageText}</AppText>
    </BottomSheet>
  );
}
