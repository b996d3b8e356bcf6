import { CommandLog } from '../components/commandLog/CommandLog';
import { useDevice } from '../hooks/useDevice';
import type { RootScreenProps } from '../navigation/types';

export function CommandLogScreen({ route }: RootScreenProps<'CommandLog'>) {
  const device = useDevice(route.params.deviceId);
  return device && <CommandLog device={device} />;
}
