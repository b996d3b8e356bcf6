import { useTranslation } from 'react-i18next';
import type { WifiBlocker } from '../../services/wifi/types';
import { Notice } from '../common/Notice';
import { useBlockerAction } from '../connect/useBlockerAction';

interface ScanBlockerNoticeProps {
  blocker: WifiBlocker;
  onScan: () => void;
}

export function ScanBlockerNotice({ blocker, onScan }: ScanBlockerNoticeProps) {
  const { t } = useTranslation();
  const settingsAction = useBlockerAction(blocker, onScan);
  return (
    <Notice
      tone="warning"
      title={t(`connect.failures.${blocker}.title`)}
      message={t(`connect.failures.${blocker}.message`)}
      actions={settingsAction ? [settingsAction] : []}
    />
  );
}
