import { useConfiguration } from '../components/configuration/useConfiguration';
import { CustomTimeZoneForm } from '../components/timeZone/CustomTimeZoneForm';
import type { RootScreenProps } from '../navigation/types';

export function CustomTimeZoneScreen({ navigation, route }: RootScreenProps<'CustomTimeZone'>) {
  const { timeZone, editTimeZone } = useConfiguration(route.params.deviceId);
  if (!timeZone) return null;
  // Apart from the picker, only the daylight saving switch opens this screen.
  const isRuleRequired = !navigation
    .getState()
    .routes.some(({ name }) => name === 'TimeZonePicker');
  return (
    <CustomTimeZoneForm
      settings={timeZone}
      isRuleRequired={isRuleRequired}
      onSubmit={(settings) => {
        editTimeZone(settings);
        navigation.popTo('Workspace', route.params);
      }}
    />
  );
}
