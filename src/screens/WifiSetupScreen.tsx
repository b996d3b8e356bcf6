import { useState } from 'react';
import { WifiChangeResult } from '../components/wifi/WifiChangeResult';
import { WifiSetup } from '../components/wifi/WifiSetup';
import type { Device } from '../domain/device';

export function WifiSetupScreen({ device }: { device: Device }) {
  const [change, setChange] = useState<{ status: 'sent' | 'unconfirmed'; connectedAt: string }>();
  const connectedAt = device.lastConnectedAt;

  // The result stays on screen until the next connection.
  if (change?.connectedAt === connectedAt) {
    return <WifiChangeResult device={device} status={change.status} />;
  }
  return <WifiSetup device={device} onSent={(status) => setChange({ status, connectedAt })} />;
}
