import { useStore } from 'zustand';
import type { Device } from '../domain/device';
import { useRuntime } from './useRuntime';

const SERIAL_SUFFIX_LENGTH = 4;

export function useDevice(deviceId: string | null | undefined): Device | undefined {
  return useStore(useRuntime().stores.devices, (state) => state.findDevice(deviceId));
}

/** Appends the end of the serial number if another saved device has the same name. */
export function useDeviceName(device: Device | undefined): string {
  const isAmbiguous = useStore(useRuntime().stores.devices, ({ devices }) =>
    devices.some(({ id, name }) => id !== device?.id && name === device?.name),
  );
  if (!device) return '';
  const serialSuffix = device.serialNumber.slice(-SERIAL_SUFFIX_LENGTH);
  return isAmbiguous ? `${device.name} #${serialSuffix}` : device.name;
}
