export interface DeviceStatus {
  uptimeSec: number;
  /** Local YYYY-MM-DDTHH:MM:SS without the shift; null while the device has no time. */
  deviceTime: string | null;
  errorCounters: { type: string; count: number }[];
}
