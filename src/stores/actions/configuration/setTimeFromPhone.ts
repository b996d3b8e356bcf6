import {
  getTimeDifferenceSec,
  isZoneDifference,
  TIME_TOLERANCE_SEC,
} from '../../../domain/configuration/deviceTime';
import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import {
  getPhoneLocalMs,
  getZoneLocalMs,
  parseLocalTime,
} from '../../../domain/timeZone/localTime';
import { writeTime } from '../../../services/device/commands/status';
import { readTimeZone } from '../../../services/device/commands/timeZone';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { type DeviceErrorKind, requireDeviceError } from '../../../services/device/DeviceError';
import type { Runtime } from '../../runtime';
import { refreshStatus } from './refreshStatus';

export type SetTimeResult =
  | { status: 'verified' }
  /** The device answered OK, but its firmware reports too little to verify the time. */
  | { status: 'sent' }
  /** `actualLocalMs` is null if the device still has no time. */
  | { status: 'mismatch'; expectedLocalMs: number; actualLocalMs: number | null }
  /** The device answered OK but the read-back failed. */
  | { status: 'unconfirmed' }
  | { status: 'failed'; errorKind: DeviceErrorKind };

async function verifyTime(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
): Promise<SetTimeResult> {
  if (!hasCapability(device, 'status')) return { status: 'sent' };
  const reading = await refreshStatus(runtime, client, device.id);
  const zone = hasCapability(device, 'timeZone') ? await readTimeZone(client) : null;

  const { readAt, deviceTime } = reading;
  const expectedLocalMs = zone ? getZoneLocalMs(zone, readAt) : getPhoneLocalMs(readAt);
  const differenceSec = getTimeDifferenceSec(reading, expectedLocalMs);
  if (differenceSec !== null) {
    if (Math.abs(differenceSec) <= TIME_TOLERANCE_SEC) return { status: 'verified' };
    // The device reports local time, and this firmware does not reveal in which zone.
    if (!zone && isZoneDifference(differenceSec, TIME_TOLERANCE_SEC)) return { status: 'sent' };
  }
  const actualLocalMs = deviceTime === null ? null : parseLocalTime(deviceTime);
  return { status: 'mismatch', expectedLocalMs, actualLocalMs };
}

export async function setTimeFromPhone(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
): Promise<SetTimeResult> {
  try {
    await writeTime(client, runtime.services.getCurrentTime());
  } catch (error) {
    return { status: 'failed', errorKind: requireDeviceError(error).kind };
  }
  try {
    return await verifyTime(runtime, client, device);
  } catch (error) {
    requireDeviceError(error);
    return { status: 'unconfirmed' };
  }
}
