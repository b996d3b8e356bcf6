import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DeviceList } from '../components/devices/DeviceList';
import type { RootScreenProps } from '../navigation/types';

export function DevicePickerScreen({ route }: RootScreenProps<'DevicePicker'>) {
  const { t } = useTranslation();
  return (
    <DeviceList
      header={<ScreenHeader title={t('devices.pickerTitle')} />}
      destination={route.params.destination}
    />
  );
}
