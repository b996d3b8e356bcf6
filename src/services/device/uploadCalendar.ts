import { clamp } from 'es-toolkit/math/clamp';
import { areEventListsEqual, type EventFields, sortEvents } from '../../domain/calendar/event';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import {
  CALENDAR_COMMIT_LINE,
  formatBeginLine,
  formatEventLine,
  readCalendar,
} from './commands/calendar';
import type { DeviceClient } from './DeviceClient';
import {
  DeviceError,
  type DeviceErrorKind,
  isOutcomeUnknown,
  requireDeviceError,
} from './DeviceError';
import { splitIntoBatches } from './splitIntoBatches';
import type { WriteResult } from './writeAndVerify';

export interface UploadProgress {
  /** Only `sending` can be cancelled. */
  stage: 'sending' | 'committing' | 'verifying';
  sentCount: number;
  totalCount: number;
}

/** `failed` and `unconfirmed` refer to the commit: every event had been acknowledged. */
export type UploadResult =
  | WriteResult<EventFields[]>
  /** The commit was acknowledged by firmware that cannot read a slot back. */
  | { status: 'sent' }
  | { status: 'cancelled' }
  /** `eventNumber` is the rejected event, or the first event of the unanswered request. */
  | { status: 'incomplete'; eventNumber: number; errorKind: DeviceErrorKind };

export interface CalendarUpload {
  device: Pick<Device, 'capabilities' | 'limits'>;
  slot: number;
  /** An empty list clears the slot. */
  events: EventFields[];
  signal?: AbortSignal;
  onProgress?: (progress: UploadProgress) => void;
}

/** Throws a DeviceError whose `acknowledgedLineCount` counts from CALBEGIN across all requests. */
async function sendAndCommit(client: DeviceClient, upload: CalendarUpload): Promise<void> {
  const { device, slot, events, signal, onProgress } = upload;
  const totalCount = events.length;
  const lines = [
    formatBeginLine(slot, totalCount),
    ...sortEvents(events).map((event, index) => formatEventLine(index + 1, event)),
  ];
  let sentLineCount = 0;
  try {
    onProgress?.({ stage: 'sending', sentCount: 0, totalCount });
    for (const batch of splitIntoBatches(lines, device.limits.maxRequestBytes)) {
      await client.sendCommand(batch, { logText: null, signal });
      sentLineCount += batch.length;
      onProgress?.({ stage: 'sending', sentCount: sentLineCount - 1, totalCount });
    }
    if (signal?.aborted) throw new DeviceError('notSent', 'The upload was cancelled');
    onProgress?.({ stage: 'committing', sentCount: totalCount, totalCount });
    await client.sendCommand([CALENDAR_COMMIT_LINE], { logText: null });
  } catch (error) {
    const { kind, message, acknowledgedLineCount } = requireDeviceError(error);
    throw new DeviceError(kind, message, sentLineCount + acknowledgedLineCount);
  }
}

export async function verifySlot(
  client: DeviceClient,
  upload: CalendarUpload,
): Promise<UploadResult> {
  const { slot, events, onProgress } = upload;
  onProgress?.({ stage: 'verifying', sentCount: events.length, totalCount: events.length });
  try {
    const actual = await readCalendar(client, slot, { logText: null });
    return areEventListsEqual(actual, events)
      ? { status: 'verified' }
      : { status: 'mismatch', actual };
  } catch (error) {
    requireDeviceError(error);
    return { status: 'unconfirmed' };
  }
}

/** Replaces the events of a slot, and reads them back where the firmware can. */
export async function uploadCalendar(
  client: DeviceClient,
  upload: CalendarUpload,
): Promise<UploadResult> {
  const { device, slot, events, signal } = upload;
  const canVerify = hasCapability(device, 'calendarRead');
  const logText = `${formatBeginLine(slot, events.length)} ... ${CALENDAR_COMMIT_LINE}`;
  try {
    await client.logResult(logText, sendAndCommit(client, upload));
  } catch (error) {
    const { kind: errorKind, acknowledgedLineCount } = requireDeviceError(error);
    if (errorKind === 'notSent' && signal?.aborted) return { status: 'cancelled' };
    // CALBEGIN is line 0, so the first unacknowledged line's index is its event number.
    if (acknowledgedLineCount <= events.length) {
      const eventNumber = clamp(acknowledgedLineCount, 1, events.length);
      return { status: 'incomplete', eventNumber, errorKind };
    }
    if (!isOutcomeUnknown(errorKind)) return { status: 'failed', errorKind };
    if (!canVerify) return { status: 'unconfirmed' };
  }
  return canVerify ? verifySlot(client, upload) : { status: 'sent' };
}
