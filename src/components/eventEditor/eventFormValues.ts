import { addDays } from 'date-fns/addDays';
import { pick } from 'es-toolkit/object/pick';
import { createDatedRule, createWeeklyRule, type EventFields } from '../../domain/calendar/event';
import { formatIsoDate, MONDAY_TO_FRIDAY } from '../../domain/date';
import type { DeviceOptions } from '../../domain/firmware';
import { createDefaultOutputAction, type OutputAction } from '../../domain/outputAction';

/** Holds both a date and weekdays, so that switching `dateMode` back loses nothing. */
export interface ScheduleValues {
  dateMode: EventFields['dateMode'];
  date: string;
  weekdays: number[];
  startTime: string;
}

export interface EventFormValues {
  name: string;
  schedule: ScheduleValues;
  outputAction: OutputAction;
}

export function createFormValues(
  event: EventFields | undefined,
  options: DeviceOptions,
  now: Date,
): EventFormValues {
  return {
    name: event?.name ?? '',
    schedule: {
      dateMode: event?.dateMode ?? 'weekly',
      date: event?.date ?? formatIsoDate(addDays(now, 1)),
      weekdays: event?.dateMode === 'weekly' ? event.weekdays : MONDAY_TO_FRIDAY,
      startTime: event?.startTime ?? '08:00:00',
    },
    outputAction: event
      ? pick(event, ['action', 'output', 'durationSec'])
      : createDefaultOutputAction(options),
  };
}

export function convertToEvent({ name, schedule, outputAction }: EventFormValues): EventFields {
  const dateRule =
    schedule.dateMode === 'date'
      ? createDatedRule(schedule.date)
      : createWeeklyRule(schedule.weekdays);
  return { name: name.trim(), ...dateRule, startTime: schedule.startTime, ...outputAction };
}
