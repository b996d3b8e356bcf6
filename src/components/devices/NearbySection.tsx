import { useTranslation } from 'react-i18next';
import { mergeAccessPoints, type NearbyNetwork } from '../../domain/accessPoint';
import { type Device, getExpectedSsid } from '../../domain/device';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { useSsidPrefixes } from '../../hooks/useSsidPrefixes';
import type { ConnectDestination } from '../../navigation/types';
import { createNetworkTarget } from '../../stores/actions/connection/connectDevice';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/SkeletonRows';
import { NearbyNetworkRow } from './NearbyNetworkRow';
import { ScanBlockerNotice } from './ScanBlockerNotice';
import type { ScanState } from './useScan';

interface NearbySectionProps {
  scan: ScanState;
  devices: Device[];
  destination: ConnectDestination | undefined;
  onScan: () => void;
}

export function NearbySection({ scan, devices, destination, onScan }: NearbySectionProps) {
  const { t } = useTranslation();
  const { startConnection, openPrompt } = useConnectNavigation(destination);
  const { prefixes, matchesPrefix } = useSsidPrefixes();

  const savedSsids = new Set(devices.map(getExpectedSsid));
  const networks = mergeAccessPoints(scan.status === 'scanned' ? scan.accessPoints : [])
    .filter(({ ssid }) => savedSsids.has(ssid) || matchesPrefix(ssid))
    .filter(({ ssid, accessPointCount }) => !savedSsids.has(ssid) || accessPointCount > 1);
  const title =
    scan.status === 'scanned'
      ? t('devices.nearbyCount', { total: networks.length })
      : t('devices.nearby');
  useAnnouncement(title);

  function selectNetwork({ ssid, isSecured }: NearbyNetwork) {
    const target = createNetworkTarget(ssid);
    if (isSecured) openPrompt(target, 'password');
    else startConnection(target, { kind: 'enteredPassword', password: '', isRemembered: false });
  }

  return (
    <Section title={title}>
      {scan.status === 'blocked' && <ScanBlockerNotice blocker={scan.blocker} onScan={onScan} />}
      {scan.status === 'failed' && <Notice tone="error" message={t('devices.scanFailed')} />}
      {scan.status === 'unavailable' && <Notice message={t('devices.noScan', { prefixes })} />}
      {scan.status === 'scanned' && networks.length === 0 && (
        <Notice
          title={t('devices.noneFound.title')}
          message={t('devices.noneFound.message', { prefixes })}
        />
      )}
      {scan.status === 'scanning' ? (
        <SkeletonRows rowCount={2} />
      ) : (
        <RowCard>
          {networks.map((network) => (
            <NearbyNetworkRow
              key={network.ssid}
              network={network}
              onPress={() => selectNetwork(network)}
            />
          ))}
          {networks.length === 0 && (
            <ListRow
              title={t('connect.system.title')}
              description={t('connect.system.hint')}
              leading={<IconBadge icon="cellphone-cog" />}
              onPress={() => openPrompt(createNetworkTarget(''), 'systemSettings')}
            />
          )}
        </RowCard>
      )}
      {scan.status === 'scanned' && scan.isCached && (
        <Notice tone="neutral" message={t('devices.cachedScan')} />
      )}
    </Section>
  );
}
