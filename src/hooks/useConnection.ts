import { useStore } from 'zustand';
import type { ConnectionState } from '../domain/connectionState';
import type { DeviceClient } from '../services/device/DeviceClient';
import { useRuntime } from './useRuntime';

export function useConnectionStatus(deviceId: string | undefined): ConnectionState['status'] {
  return useStore(useRuntime().stores.connection, (connection) =>
    connection.deviceId === deviceId ? connection.state.status : 'idle',
  );
}

/** Returns null unless the device is connected. */
export function useDeviceClient(deviceId: string | undefined): DeviceClient | null {
  return useStore(useRuntime().stores.connection, (connection) =>
    connection.deviceId === deviceId ? connection.client : null,
  );
}
