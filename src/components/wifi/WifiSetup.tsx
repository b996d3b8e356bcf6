import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Device, getExpectedSsid } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { readAccessPoint } from '../../services/device/commands/accessPoint';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { StatusBadge } from '../common/StatusBadge';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';
import { WifiChangeForm } from './WifiChangeForm';
import { WifiChangeResult } from './WifiChangeResult';

export function WifiSetup({ device }: { device: Device }) {
  const { t } = useTranslation();
  const client = useDeviceClient(device.id);
  const query = useDeviceQuery(client, readAccessPoint);
  const [change, setChange] = useState<{ status: 'sent' | 'unconfirmed'; connectedAt: string }>();

  // The result stays on screen until the next connection.
  if (change?.connectedAt === device.lastConnectedAt) {
    return <WifiChangeResult device={device} status={change.status} />;
  }

  const { ssid, isSecured } = (query.status === 'loaded' && query.data) || {
    ssid: getExpectedSsid(device),
    isSecured: device.isSecured,
  };
  const securityBadge = isSecured ? (
    <StatusBadge tone="success" icon="check" label={t('wifi.passwordSet')} />
  ) : (
    <StatusBadge tone="warning" icon="lock-open-variant" label={t('wifi.noPassword')} />
  );

  return (
    <ScrollContent query={query}>
      <QueryFailureNotice query={query} />
      <Section icon="access-point" title={t('wifi.currentTitle')}>
        <RowCard>
          <ListRow
            title={ssid}
            description={device.host}
            leading={<IconBadge icon={isSecured ? 'wifi-lock' : 'wifi'} size={48} />}
            badge={(client !== null || device.pendingSsid === null) && securityBadge}
          />
        </RowCard>
      </Section>
      <Section icon="pencil-outline" title={t('wifi.changeTitle')}>
        <WifiChangeForm
          device={device}
          accessPoint={{ ssid, isSecured }}
          onSent={(status) => setChange({ status, connectedAt: device.lastConnectedAt })}
        />
      </Section>
    </ScrollContent>
  );
}
