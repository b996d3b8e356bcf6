import { orderBy } from 'es-toolkit/array/orderBy';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../domain/device';
import type { AppStorage } from '../services/storage/appStorage';

/** A function receives the record as every earlier write has left it. */
type DeviceChanges = Partial<Device> | ((storedDevice: Device) => Partial<Device>);

interface DeviceState {
  /** Most recently connected first. */
  devices: Device[];
  findDevice: (deviceId: string | null | undefined) => Device | undefined;
  loadDevices: () => Promise<void>;
  /** Keeps the record in memory if the write fails, so full storage cannot block a connection. */
  saveDevice: (deviceId: string, buildDevice: (storedDevice?: Device) => Device) => Promise<void>;
  /** Does nothing if the device has been deleted. */
  updateDevice: (deviceId: string, changes: DeviceChanges) => Promise<void>;
  deleteDeviceRecord: (deviceId: string) => Promise<void>;
}

export function createDeviceStore(storage: AppStorage) {
  return createStore<DeviceState>((set, get) => {
    const listOtherDevices = (deviceId: string) =>
      get().devices.filter(({ id }) => id !== deviceId);
    const setDevices = (devices: Device[]) =>
      set({ devices: orderBy(devices, ['lastConnectedAt'], ['desc']) });

    return {
      devices: [],

      findDevice: (deviceId) => get().devices.find(({ id }) => id === deviceId),

      loadDevices: async () => setDevices(await storage.devices.readAllRecords()),

      saveDevice: (deviceId, buildDevice) =>
        storage.runExclusive(async () => {
          const device = buildDevice(get().findDevice(deviceId));
          setDevices([device, ...listOtherDevices(deviceId)]);
          await storage.devices.writeRecord(deviceId, device);
        }),

      updateDevice: (deviceId, changes) =>
        storage.runExclusive(async () => {
          const storedDevice = get().findDevice(deviceId);
          if (!storedDevice) return;
          const fields = typeof changes === 'function' ? changes(storedDevice) : changes;
          const device = { ...storedDevice, ...fields };
          await storage.devices.writeRecord(deviceId, device);
          setDevices([device, ...listOtherDevices(deviceId)]);
        }),

      deleteDeviceRecord: (deviceId) =>
        storage.runExclusive(async () => {
          await storage.devices.deleteRecord(deviceId);
          setDevices(listOtherDevices(deviceId));
        }),
    };
  });
}
