import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { type Device, getExpectedSsid } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { useDeviceName } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import type { ConnectDestination } from '../../navigation/types';
import { createDeviceTarget } from '../../stores/actions/connection/connectDevice';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { RowWithAction } from '../common/RowWithAction';
import { StatusBadge } from '../common/StatusBadge';
import { SavedDeviceMenu } from './SavedDeviceMenu';

interface SavedDeviceRowProps {
  device: Device;
  isInRange: boolean;
  destination: ConnectDestination | undefined;
}

export const SavedDeviceRow = memo(function SavedDeviceRow(props: SavedDeviceRowProps) {
  const { device, isInRange, destination } = props;
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const { startConnection } = useConnectNavigation(destination);
  const { getCurrentTime } = useRuntime().services;
  const deviceName = useDeviceName(device);
  const lastConnectedAt = parseISO(device.lastConnectedAt);
  const isClock = hasCapability(device, 'clock') && device.options.outputs.length === 0;

  return (
    <RowWithAction action={!destination && <SavedDeviceMenu key={device.id} device={device} />}>
      <ListRow
        title={deviceName}
        description={getExpectedSsid(device)}
        leading={<IconBadge icon={isClock ? 'clock-outline' : 'bell-outline'} size={48} />}
        badge={isInRange && <StatusBadge tone="success" icon="wifi" label={t('devices.inRange')} />}
        trailing={destination ? undefined : null}
        onPress={() => startConnection(createDeviceTarget(device), { kind: 'savedPassword' })}
      >
        <View style={styles.facts}>
          {device.passwordSaved && (
            <View accessible role="img" aria-label={t('devices.passwordSaved')}>
              <AppIcon name="key-variant" size={16} />
            </View>
          )}
          <AppText color="onSurfaceVariant" style={styles.lastConnected}>
            {t('devices.lastConnected', {
              day: formatRelativeDay(lastConnectedAt, getCurrentTime()),
              time: formatDate(lastConnectedAt, 'HH:mm'),
            })}
          </AppText>
        </View>
      </ListRow>
    </RowWithAction>
  );
});

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lastConnected: { flexShrink: 1 },
});
