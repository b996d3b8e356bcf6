import { orderBy } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../domain/device';
import type { AppStorage } from '../services/storage/appStorage';

interface DeviceState {
  /** Most recently connected first. */
  devices: Device[];
  findDevice: (deviceId: string | null | undefined) => Device | undefined;
  loadDevices: () => Promise<void>;
  /** Keeps `device` in memory even if the write fails, so full storage cannot block a connection. */
  saveDevice: (device: Device) => Promise<void>;
  /** Does nothing if the device has been deleted. */
  updateDevice: (deviceId: string, changes: Partial<Device>) => Promise<void>;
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

      saveDevice: (device) =>
        storage.runExclusive(async () => {
          setDevices([device, ...listOtherDevices(device.id)]);
          await storage.devices.writeRecord(device.id, device);
        }),

      updateDevice: (deviceId, changes) =>
        storage.runExclusive(async () => {
          const storedDevice = get().findDevice(deviceId);
          if (!storedDevice) return;
          const device = { ...storedDevice, ...changes };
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
