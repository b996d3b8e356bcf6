import { useTranslation } from 'react-i18next';
import { type Device, getExpectedSsid } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { readAccessPoint } from '../../services/device/commands/accessPoint';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { StatusBadge } from '../common/StatusBadge';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';
import { useWifiChange } from './useWifiChange';
import { WifiChangeForm } from './WifiChangeForm';

interface WifiSetupProps {
  device: Device;
  onSent: (status: 'sent' | 'unconfirmed') => void;
}

export function WifiSetup({ device, onSent }: WifiSetupProps) {
  const { t } = useTranslation();
  const client = useDeviceClient(device.id);
  const query = useDeviceQuery(client, readAccessPoint);
  const storedAccessPoint = { ssid: getExpectedSsid(device), isSecured: device.isSecured };
  const accessPoint = query.data ?? storedAccessPoint;
  const change = useWifiChange(device, accessPoint, onSent);
  const canSend = client !== null && change.hasChanges;
  const disabledReason = t(client ? 'wifi.noChanges' : 'workspace.connectToSend');

  const securityBadge = accessPoint.isSecured ? (
    <StatusBadge tone="success" icon="check" label={t('wifi.passwordSet')} />
  ) : (
    <StatusBadge tone="warning" icon="lock-open-variant" label={t('wifi.noPassword')} />
  );

  return (
    <Screen
      footer={
        <BottomBar hint={canSend ? null : disabledReason}>
          <AppButton
            mode="contained"
            label={t('workspace.sendToDevice')}
            isDisabled={!canSend}
            isBusy={change.isSending}
            onPress={change.submitForm}
          />
        </BottomBar>
      }
    >
      <ScrollContent query={query}>
        <QueryFailureNotice query={query} />
        <Section icon="access-point" title={t('wifi.currentTitle')}>
          <RowCard>
            <ListRow
              title={accessPoint.ssid}
              description={device.host}
              leading={<IconBadge icon={accessPoint.isSecured ? 'wifi-lock' : 'wifi'} size={48} />}
              badge={(client !== null || device.pendingSsid === null) && securityBadge}
            />
          </RowCard>
        </Section>
        <Section icon="pencil-outline" title={t('wifi.changeTitle')}>
          <WifiChangeForm change={change} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
