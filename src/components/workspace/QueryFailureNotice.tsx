import { useTranslation } from 'react-i18next';
import type { DeviceQuery } from '../../hooks/useDeviceQuery';
import { Notice } from '../common/Notice';

/** Renders nothing unless the last load of `query` failed. */
export function QueryFailureNotice({ query }: { query: DeviceQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.status !== 'failed') return null;
  return (
    <Notice
      tone="error"
      message={t('errors.readFailed')}
      actions={[{ label: t('common.tryAgain'), onPress: query.refreshData }]}
    />
  );
}
