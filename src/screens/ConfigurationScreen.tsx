import { ConfigurationPanel } from '../components/configuration/ConfigurationPanel';
import type { Device } from '../domain/device';

export function ConfigurationScreen({ device }: { device: Device }) {
  return <ConfigurationPanel device={device} />;
}
