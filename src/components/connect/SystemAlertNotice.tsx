import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { Notice } from '../common/Notice';

/** Says how to answer the alert that the system may show after a join. */
export function SystemAlertNotice() {
  const { t } = useTranslation();
  const { hasLocalNetworkAlert } = useRuntime().services.wifiService;
  return (
    <Notice
      message={t(hasLocalNetworkAlert ? 'connect.localNetworkHint' : 'connect.noInternetHint')}
    />
  );
}
