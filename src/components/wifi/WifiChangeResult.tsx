import { useTranslation } from 'react-i18next';
import { type Device, getExpectedSsid } from '../../domain/device';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

interface WifiChangeResultProps {
  device: Device;
  status: 'sent' | 'unconfirmed';
}

export function WifiChangeResult({ device, status }: WifiChangeResultProps) {
  const { t } = useTranslation();
  const { reconnectDevice } = useConnectNavigation();
  const title = t(`wifi.${status}.title`);
  useAnnouncement(title);
  return (
    <Screen>
      <ScrollContent>
        <Card>
          <StateSummary
            icon={status === 'sent' ? 'wifi-check' : 'wifi-alert'}
            tone={status === 'sent' ? 'success' : 'warning'}
            title={title}
            message={t(`wifi.${status}.message`, { ssid: getExpectedSsid(device) })}
          />
          <AppButton
            mode="contained"
            label={t('workspace.reconnect')}
            onPress={() => reconnectDevice(device)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
