import {
  connectDevice,
  createDeviceTarget,
  createNetworkTarget,
} from '../../src/stores/actions/connection/connectDevice';
import { closeConnection } from '../../src/stores/actions/connection/disconnectDevice';
import { loadAppData } from '../../src/stores/actions/loadAppData';
import { createRuntime } from '../../src/stores/runtime';
import { registerCleanup } from './cleanup';
import { createEnvironment } from './environment';

/** Starts the app without its screens. A second call with the same services imitates a restart. */
export async function startRuntime(services) {
  const runtime = createRuntime(services);
  registerCleanup(() => closeConnection(runtime));
  await loadAppData(runtime);
  return runtime;
}

/** Returns the connection store's state and the record of its device. */
export function getConnection({ stores }) {
  const connection = stores.connection.getState();
  return { ...connection, device: stores.devices.getState().findDevice(connection.deviceId) };
}

export async function connectToSimulator(runtime, { device }, passwordEntry = {}) {
  await connectDevice(runtime, createNetworkTarget(device.ssid), {
    kind: 'enteredPassword',
    password: device.password,
    isRemembered: true,
    ...passwordEntry,
  });
  return getConnection(runtime);
}

export async function connectToSavedDevice(runtime, { isReconnect = false } = {}) {
  const [device] = runtime.stores.devices.getState().devices;
  await connectDevice(runtime, createDeviceTarget(device, isReconnect), { kind: 'savedPassword' });
  return getConnection(runtime);
}

/** Starts the app without its screens, connected to the first of `devices`. */
export async function startConnectedRuntime(devices, platform) {
  const environment = await createEnvironment(devices, platform);
  const runtime = await startRuntime(environment.services);
  const { client, device } = await connectToSimulator(runtime, environment.simulator);
  return { ...environment, runtime, client, device };
}

export function waitForWrites({ storage }) {
  return storage.runExclusive(() => Promise.resolve());
}

/** Connects over a network that the user joined in the system settings, which verifies no password. */
export async function connectThroughSettings({ runtime, services, simulator }) {
  closeConnection(runtime);
  services.wifiService.currentNetwork = simulator.network;
  await connectDevice(runtime, createNetworkTarget(''), { kind: 'systemSettings' });
  return getConnection(runtime);
}
