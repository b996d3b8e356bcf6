import type { EventFields } from '../calendar/event';
import { validateEvents } from '../calendar/validateEvents';
import type { Device } from '../device';
import { hasCapability } from '../firmware';
import {
  findInvalidProfileFields,
  type ProfileFieldName,
  type ProfileFields,
} from '../profiles/profile';
import type { RestoreChange } from './restoreChange';

/** Why a firmware cannot take a change. `value` is the unsupported value or the exceeded limit. */
export type RestoreBlocker =
  | { kind: 'noProfiles' | 'noCalendar' | 'noTimeZone' | 'noClock' }
  | { kind: 'maxProfileCount' | 'slotCount' | 'maxEventCount'; value: number }
  | { kind: ProfileFieldName | 'mechanism'; value: string | number };

function findProfileBlocker(profile: ProfileFields, device: Device): RestoreBlocker | null {
  const { maxProfileCount } = device.limits;
  if (!hasCapability(device, 'profiles')) return { kind: 'noProfiles' };
  if (profile.index > maxProfileCount) return { kind: 'maxProfileCount', value: maxProfileCount };
  const [field] = findInvalidProfileFields(profile, device);
  return field ? { kind: field, value: profile[field] } : null;
}

function findCalendarBlocker(
  slot: number,
  events: EventFields[],
  device: Device,
): RestoreBlocker | null {
  const { slotCount, maxEventCount } = device.limits;
  if (!hasCapability(device, 'calendar')) return { kind: 'noCalendar' };
  if (slot > slotCount) return { kind: 'slotCount', value: slotCount };

  const { exceedsLimit, invalidEvents } = validateEvents(events, device);
  if (exceedsLimit) return { kind: 'maxEventCount', value: maxEventCount };
  const [invalidEvent] = invalidEvents;
  const field = invalidEvent?.fields[0];
  return field ? { kind: field, value: invalidEvent.event[field] } : null;
}

export function findRestoreBlocker(change: RestoreChange, device: Device): RestoreBlocker | null {
  const { mechanisms, outputs } = device.options;
  switch (change.kind) {
    case 'profile':
      return findProfileBlocker(change.profile, device);
    case 'calendar':
      return findCalendarBlocker(change.slot, change.events, device);
    case 'timeZone':
      return hasCapability(device, 'timeZone') ? null : { kind: 'noTimeZone' };
    case 'clock': {
      const { mechanism } = change.settings;
      if (!hasCapability(device, 'clock')) return { kind: 'noClock' };
      return mechanisms.includes(mechanism) ? null : { kind: 'mechanism', value: mechanism };
    }
    case 'outputLabel':
      return outputs.includes(change.output) ? null : { kind: 'output', value: change.output };
    // These are planned from the device itself, so it always supports them.
    case 'profileRemoval':
    case 'calendarRemoval':
    case 'time':
      return null;
  }
}
