import { useConfiguration } from '../components/configuration/useConfiguration';
import { TimeZonePicker } from '../components/timeZone/TimeZonePicker';
import { createZoneSettings } from '../domain/timeZone/zones';
import type { RootScreenProps } from '../navigation/types';

export function TimeZonePickerScreen({ navigation, route }: RootScreenProps<'TimeZonePicker'>) {
  const { timeZone, editTimeZone } = useConfiguration(route.params.deviceId);
  return (
    <TimeZonePicker
      selectedTz={timeZone?.tz ?? ''}
      onSelect={(zone) => {
        editTimeZone(createZoneSettings(zone));
        navigation.popTo('Workspace', route.params);
      }}
      onCustomPress={() => navigation.navigate('CustomTimeZone', route.params)}
    />
  );
}
