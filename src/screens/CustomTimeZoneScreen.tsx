import { useConfiguration } from '../components/configuration/useConfiguration';
import { CustomTimeZoneForm } from '../components/timeZone/CustomTimeZoneForm';
import type { RootScreenProps } from '../navigation/types';

export function CustomTimeZoneScreen({ navigation, route }: RootScreenProps<'CustomTimeZone'>) {
  const { deviceId, isRuleRequired = false } = route.params;
  const { timeZone, editTimeZone } = useConfiguration(deviceId);
  if (!timeZone) return null;
  return (
    <CustomTimeZoneForm
      settings={timeZone}
      isRuleRequired={isRuleRequired}
      onSubmit={(settings) => {
        editTimeZone(settings);
        navigation.popTo('Workspace', { deviceId });
      }}
    />
  );
}
