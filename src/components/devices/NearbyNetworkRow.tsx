import { useTranslation } from 'react-i18next';
import { getSignalStrength, type NearbyNetwork } from '../../domain/accessPoint';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

const BAR_COUNTS = { strong: 4, fair: 2, weak: 1 } as const;

interface NearbyNetworkRowProps {
  network: NearbyNetwork;
  onPress: () => void;
}

export function NearbyNetworkRow({ network, onPress }: NearbyNetworkRowProps) {
  const { t } = useTranslation();
  const { ssid, signalDbm, isSecured, accessPointCount } = network;
  const strength = getSignalStrength(signalDbm);
  return (
    <ListRow
      title={ssid}
      description={`${t(`devices.signal.${strength}`)} · −${Math.abs(signalDbm)} dBm`}
      leading={
        <IconBadge icon={`wifi-strength-${BAR_COUNTS[strength]}${isSecured ? '-lock' : ''}`} />
      }
      onPress={onPress}
    >
      {accessPointCount > 1 && (
        <AppText color="warning">{t('devices.sharedSsid', { count: accessPointCount })}</AppText>
      )}
    </ListRow>
  );
}
