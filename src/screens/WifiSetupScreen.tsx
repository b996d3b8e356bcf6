import { Screen } from '../components/common/Screen';
import { WifiSetup } from '../components/wifi/WifiSetup';
import type { Device } from '../domain/device';

export function WifiSetupScreen({ device }: { device: Device }) {
  return (
    <Screen>
      <WifiSetup device={device} />
    </Screen>
  );
}
