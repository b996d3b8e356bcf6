import type { Device } from '../device';
import { type ActionFieldName, findInvalidFields } from '../outputAction';
import type { EventFields } from './event';

export interface EventValidation<Event> {
  isValid: boolean;
  exceedsLimit: boolean;
  invalidEvents: { event: Event; fields: ActionFieldName[] }[];
}

/** Finds everything in `events` that `device` would reject during an upload. */
export function validateEvents<Event extends EventFields>(
  events: Event[],
  device: Pick<Device, 'limits' | 'options'>,
): EventValidation<Event> {
  const exceedsLimit = events.length > device.limits.maxEventCount;
  const invalidEvents = events
    .map((event) => ({ event, fields: findInvalidFields(event, device.options) }))
    .filter(({ fields }) => fields.length > 0);
  return { isValid: !exceedsLimit && invalidEvents.length === 0, exceedsLimit, invalidEvents };
}
