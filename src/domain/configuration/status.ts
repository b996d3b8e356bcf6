import { sumBy } from 'es-toolkit/math/sumBy';

export interface DeviceStatus {
  uptimeSec: number;
  /** Local YYYY-MM-DDTHH:MM:SS without the shift; null while the device has no time. */
  deviceTime: string | null;
  errorCounters: { type: string; count: number }[];
}

export interface StatusReading extends DeviceStatus {
  /** The phone's time when the response arrived. */
  readAt: Date;
}

export function countErrors({ errorCounters }: DeviceStatus): number {
  return sumBy(errorCounters, ({ count }) => count);
}
