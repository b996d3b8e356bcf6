import type { SimulatedDevice } from './types';
import { type FieldReader, requireCondition } from './wireFormat';

export const MAX_DURATION_SEC = 86_399;

const MAX_TRANSITION_MINUTE = 168 * 60 - 1;

export function checkName(reader: FieldReader): void {
  const name = reader.readString();
  requireCondition(/^[ -~]{1,16}$/.test(name) && name === name.trim());
}

/** Checks the action, output and duration that end a profile or an event. */
export function checkOutputAction(device: SimulatedDevice, reader: FieldReader): void {
  const actionName = reader.readString();
  const action = device.actions.find(({ name }) => name === actionName);
  requireCondition(action);
  reader.readOption(device.outputs);
  reader.readInteger(action.isInstant ? 0 : 1, MAX_DURATION_SEC);
}

/** Checks the date, weekdays and start time of an event. */
export function checkSchedule(reader: FieldReader): void {
  const date = reader.readString();
  const weekdays = reader.readString();
  requireCondition((date === '') !== (weekdays === ''));
  requireCondition(/^1?2?3?4?5?6?7?$/.test(weekdays));
  requireCondition(date === '' || new Date(`${date}T00:00:00Z`).toJSON()?.slice(0, 10) === date);
  requireCondition(/^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/.test(reader.readString()));
}

function checkTransition(reader: FieldReader): void {
  reader.readInteger(1, 12);
  reader.readInteger(1, 5);
  reader.readInteger(1, 7);
  reader.readInteger(-MAX_TRANSITION_MINUTE, MAX_TRANSITION_MINUTE);
}

export function checkTimeZone(reader: FieldReader): void {
  reader.readString();
  reader.readInteger(-1440, 1440);
  const isDstEnabled = reader.readInteger(0, 1) === 1;
  if (!isDstEnabled && !reader.hasNextField) return;
  reader.readInteger(1, 1440);
  checkTransition(reader);
  checkTransition(reader);
}
