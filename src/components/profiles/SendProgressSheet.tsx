import { useTranslation } from 'react-i18next';
import { ProgressSheet } from '../common/ProgressSheet';

export interface SendProgressSheetProps {
  /** The name of the profile in flight. */
  name: string;
  sentCount: number;
  totalCount: number;
  onCancel: () => void;
}

export function SendProgressSheet({ name, ...progressProps }: SendProgressSheetProps) {
  const { t } = useTranslation();
  return (
    <ProgressSheet
      {...progressProps}
      icon="send"
      title={t('profiles.sendAll.progressTitle')}
      stageText={t('profiles.sendAll.stage', { name })}
    />
  );
}
