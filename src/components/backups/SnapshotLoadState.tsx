import { useTranslation } from 'react-i18next';
import { type DeviceQuery } from '../../hooks/useDeviceQuery';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/SkeletonRows';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';

/** The loading, failed or offline state of a snapshot query. */
export function SnapshotLoadState({ query }: { query: DeviceQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.status === 'failed') return <QueryFailureNotice query={query} />;
  if (query.status === 'offline') return <Notice message={t('backups.connectToRead')} />;
  return (
    <Section title={t('backups.reading')}>
      <SkeletonRows rowCount={4} />
    </Section>
  );
}
