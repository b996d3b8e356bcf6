import type { DeviceOptions } from '../firmware';
import { groupByKey } from '../groupByKey';
import { type EventFields, getEventKeyWithoutName } from './event';
import { formatLocalDateTime } from './occurrences';
import { findOverlappingEvents } from './overlaps';

export type EventWarning = 'past' | 'duplicate' | 'overlap';

/** Maps events to one warning each: `past` overrides `duplicate`, which overrides `overlap`. */
export function findEventWarnings<Event extends EventFields>(
  events: Event[],
  options: DeviceOptions,
  now: Date,
): Map<Event, EventWarning> {
  const nowText = formatLocalDateTime(now);
  const isPast = ({ date, startTime }: Event) => date !== null && `${date}T${startTime}` < nowText;
  const futureEvents = events.filter((event) => !isPast(event));
  const duplicates = [...groupByKey(futureEvents, getEventKeyWithoutName).values()]
    .filter((group) => group.length > 1)
    .flat();

  const warnings = new Map<Event, EventWarning>();
  for (const event of findOverlappingEvents(futureEvents, options)) warnings.set(event, 'overlap');
  for (const event of duplicates) warnings.set(event, 'duplicate');
  for (const event of events.filter(isPast)) warnings.set(event, 'past');
  return warnings;
}
