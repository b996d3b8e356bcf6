import { createDeviceProbe } from '../../src/services/device/deviceProbe';
import { registerCleanup } from './cleanup';
import { createEnvironment } from './environment';

/** Identifies the first of `devices` and returns a client with mocked callbacks. */
export async function createTestClient(devices) {
  const { services, simulator } = await createEnvironment(devices);
  services.wifiService.currentNetwork = simulator.network;
  const probe = createDeviceProbe(services.httpClient);
  const { identity, createClient } = await probe.identifyDevice(
    '127.0.0.1',
    new AbortController().signal,
  );
  const callbacks = {
    isOnDeviceNetwork: jest.fn(async () => true),
    onLinkLost: jest.fn(),
    onLogEntry: jest.fn(),
  };
  const client = createClient(callbacks);
  registerCleanup(() => client.close());
  simulator.requests.length = 0;
  return { client, identity, simulator, services, ...callbacks };
}
