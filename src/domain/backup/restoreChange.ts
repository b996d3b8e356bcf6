import type { EventFields } from '../calendar/event';
import type { ClockSettings, TimeZoneSettings } from '../configuration/settings';
import type { ProfileFields } from '../profiles/profile';

/** One write of a restore. `current` is what it replaces, or null if that is nothing or unknown. */
export type RestoreChange =
  | { kind: 'profile'; profile: ProfileFields; current: ProfileFields | null }
  | { kind: 'profileRemoval'; current: ProfileFields }
  | { kind: 'calendar'; slot: number; events: EventFields[]; current: EventFields[] | null }
  | { kind: 'calendarRemoval'; slot: number; current: EventFields[] | null }
  | { kind: 'timeZone'; settings: TimeZoneSettings; current: TimeZoneSettings | null }
  | { kind: 'time' }
  | { kind: 'clock'; settings: ClockSettings; current: ClockSettings | null }
  | { kind: 'outputLabel'; output: string; label: string; current: string | null };

export function isRemoval({ kind }: RestoreChange): boolean {
  return kind === 'profileRemoval' || kind === 'calendarRemoval';
}
