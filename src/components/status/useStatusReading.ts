import { useStore } from 'zustand';
import type { StatusReading } from '../../domain/configuration/status';
import { useRuntime } from '../../hooks/useRuntime';

export function useStatusReading(deviceId: string): StatusReading | undefined {
  return useStore(useRuntime().stores.status, (state) => state.readingsByDeviceId[deviceId]);
}
