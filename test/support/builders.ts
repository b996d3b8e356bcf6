import { createDatedRule, createWeeklyRule } from '../../src/domain/calendar/event';
import { MONDAY_TO_FRIDAY } from '../../src/domain/date';
import { formatTime } from '../../src/domain/time';

/** Builds a dated event if `date` is given, and a weekly one otherwise. */
export function buildEvent({ date = null, weekdays = MONDAY_TO_FRIDAY, ...fields } = {}) {
  return {
    name: 'Morning bell',
    ...(date ? createDatedRule(date) : createWeeklyRule(weekdays)),
    startTime: '07:45:00',
    action: 'ring',
    output: 'OUT1',
    durationSec: 5,
    ...fields,
  };
}

/** Builds "Bell 1", "Bell 2" and so on, a minute apart from 06:00. */
export function buildEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent({ name: `Bell ${index + 1}`, startTime: formatTime(6 * 3600 + index * 60) }),
  );
}

export function buildProfile(fields = {}) {
  return {
    index: 1,
    name: 'Gate',
    inputNo: 1,
    action: 'pulse',
    output: 'OUT1',
    durationSec: 5,
    ...fields,
  };
}
