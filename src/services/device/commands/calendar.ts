import * as v from 'valibot';
import { type EventFields, eventFieldsSchema } from '../../../domain/calendar/event';
import { integerSchema } from '../../../domain/schemas';
import { parseRecords, validateRecord } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { CommandOptions, DeviceClient } from '../DeviceClient';

export const CALENDAR_COMMIT_LINE = 'AT+CALCOMMIT';

const eventRecordSchema = v.pipe(
  v.tuple([
    integerSchema,
    v.string(),
    v.string(),
    v.string(),
    v.string(),
    v.string(),
    v.string(),
    integerSchema,
  ]),
  v.transform(([, name, date, weekdays, startTime, action, output, durationSec]) => ({
    name,
    dateMode: date === '' ? 'weekly' : 'date',
    date: date === '' ? null : date,
    weekdays: [...weekdays].map(Number),
    startTime,
    action,
    output,
    durationSec,
  })),
);

export function formatBeginLine(slot: number, eventCount: number): string {
  return formatAtLine('CALBEGIN', [slot, eventCount]);
}

/** `eventNumber` counts from 1. */
export function formatEventLine(eventNumber: number, event: EventFields): string {
  return formatAtLine('CALEVENT', [
    eventNumber,
    event.name,
    event.date ?? '',
    event.weekdays.join(''),
    event.startTime,
    event.action,
    event.output,
    event.durationSec,
  ]);
}

export function readCalendar(
  client: DeviceClient,
  slot: number,
  options?: Pick<CommandOptions, 'logText'>,
): Promise<EventFields[]> {
  const parseEvents = (lines: string[]) =>
    parseRecords(lines, 'CALEVENT', eventRecordSchema).map((record) =>
      validateRecord('CALEVENT', eventFieldsSchema, record),
    );
  return client.sendQuery(formatAtLine('CALREAD', [slot]), parseEvents, options);
}
