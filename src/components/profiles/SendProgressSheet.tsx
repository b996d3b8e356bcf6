import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { IconBadge } from '../common/IconBadge';
import { SendProgressBar } from '../common/SendProgressBar';

export interface SendProgressSheetProps {
  /** The name of the profile in flight. */
  name: string;
  sentCount: number;
  totalCount: number;
  onCancel: () => void;
}

export function SendProgressSheet({ name, onCancel, ...counts }: SendProgressSheetProps) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelSending() {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <BottomSheet
      icon={<IconBadge icon="send" size={48} />}
      title={t('profiles.sendAll.progressTitle')}
      secondaryAction={{ label: t('common.cancel'), isBusy: isCancelling, onPress: cancelSending }}
      onDismiss={null}
    >
      <SendProgressBar {...counts} />
      <AppText color="onSurfaceVariant">{t('profiles.sendAll.stage', { name })}</AppText>
    </BottomSheet>
  );
}
