import { DeviceList } from '../components/devices/DeviceList';
import { HomeHeader } from '../components/devices/HomeHeader';

export function DeviceListScreen() {
  return <DeviceList header={<HomeHeader />} />;
}
