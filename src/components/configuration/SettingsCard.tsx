import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import type { RootNavigation } from '../../navigation/types';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { DstRow } from '../timeZone/DstRow';
import { DialRow } from './DialRow';
import { MechanismRow } from './MechanismRow';
import { ShiftRow } from './ShiftRow';
import { useConfiguration } from './useConfiguration';
import { useConfigurationFormatters } from './useConfigurationFormatters';

export function SettingsCard({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatZone } = useConfigurationFormatters();
  const { clock, storedClock, timeZone, editClock, editTimeZone } = useConfiguration(device.id);
  return (
    <RowCard>
      {clock && (
        <MechanismRow
          value={clock.mechanism}
          mechanisms={device.options.mechanisms}
          onChange={(mechanism) => editClock({ ...clock, mechanism })}
        />
      )}
      {clock && (
        <ShiftRow
          shiftMin={clock.shiftMin}
          onChange={(shiftMin) => editClock({ ...clock, shiftMin })}
        />
      )}
      {clock && storedClock && hasCapability(device, 'status') && (
        <DialRow
          deviceId={device.id}
          storedShiftMin={storedClock.shiftMin}
          onChange={(shiftMin) => editClock({ ...clock, shiftMin })}
        />
      )}
      {timeZone && (
        <ListRow
          title={t('timeZone.title')}
          value={formatZone(timeZone)}
          onPress={() => navigation.navigate('TimeZonePicker', { deviceId: device.id })}
        />
      )}
      {timeZone && (
        <DstRow
          settings={timeZone}
          onChange={editTimeZone}
          onRuleRequired={() =>
            navigation.navigate('CustomTimeZone', { deviceId: device.id, isRuleRequired: true })
          }
        />
      )}
    </RowCard>
  );
}
