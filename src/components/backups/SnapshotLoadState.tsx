import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import { type DeviceQuery, useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { readSnapshot } from '../../stores/actions/backup/readSnapshot';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/SkeletonRows';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';

/** Reads everything that `device` holds. `snapshot` is undefined unless that read is current. */
export function useSnapshot(device: Device) {
  const runtime = useRuntime();
  const query = useDeviceQuery(useDeviceClient(device.id), (client) =>
    readSnapshot(runtime, client, device),
  );
  return { query, snapshot: query.status === 'loaded' ? query.data : undefined };
}

/** Stands in for a snapshot that has not been read. */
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
