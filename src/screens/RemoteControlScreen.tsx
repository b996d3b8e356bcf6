import { Screen } from '../components/common/Screen';
import { RemoteControl } from '../components/remote/RemoteControl';
import type { Device } from '../domain/device';

export function RemoteControlScreen({ device }: { device: Device }) {
  return (
    <Screen>
      <RemoteControl device={device} />
    </Screen>
  );
}
