import * as v from 'valibot';
import {
  type DstTransition,
  type TimeZoneSettings,
  timeZoneSettingsSchema,
} from '../../../domain/configuration/settings';
import { booleanFieldSchema, parseRecord, validateRecord } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { DeviceClient } from '../DeviceClient';
import { writeAndVerify, type WriteResult } from '../writeAndVerify';

const TRANSITION_FIELD_COUNT = 4;
const RULE_FIELD_COUNT = 1 + 2 * TRANSITION_FIELD_COUNT;

const zoneRecordSchema = v.tupleWithRest([v.string(), v.number(), booleanFieldSchema], v.unknown());

function decodeTransition([month, weekOfMonth, weekday, minuteOfDay]: unknown[]) {
  return { month, weekOfMonth, weekday, minuteOfDay };
}

/** Anything but nine integers counts as extra trailing fields, which are ignored. */
function decodeRule(fields: unknown[]) {
  const integers = fields.slice(0, RULE_FIELD_COUNT).filter(Number.isInteger);
  if (integers.length < RULE_FIELD_COUNT) return null;
  const [offsetMin, ...transitionFields] = integers;
  return {
    offsetMin,
    start: decodeTransition(transitionFields),
    end: decodeTransition(transitionFields.slice(TRANSITION_FIELD_COUNT)),
  };
}

function encodeTransition({ month, weekOfMonth, weekday, minuteOfDay }: DstTransition): number[] {
  return [month, weekOfMonth, weekday, minuteOfDay];
}

function formatZoneLine({ tz, standardOffsetMin, dstEnabled, dstRule }: TimeZoneSettings): string {
  const ruleFields = dstRule
    ? [dstRule.offsetMin, ...encodeTransition(dstRule.start), ...encodeTransition(dstRule.end)]
    : [];
  return formatAtLine('TZ', [tz, standardOffsetMin, Number(dstEnabled), ...ruleFields]);
}

export function readTimeZone(client: DeviceClient): Promise<TimeZoneSettings> {
  return client.sendQuery('AT+TZ?', (lines) => {
    const [tz, standardOffsetMin, dstEnabled, ...rest] = parseRecord(lines, 'TZ', zoneRecordSchema);
    const settings = { tz, standardOffsetMin, dstEnabled, dstRule: decodeRule(rest) };
    return validateRecord('TZ', timeZoneSettingsSchema, settings);
  });
}

export function saveTimeZone(
  client: DeviceClient,
  settings: TimeZoneSettings,
): Promise<WriteResult<TimeZoneSettings>> {
  return writeAndVerify({
    expected: settings,
    writeValue: () => client.sendCommand([formatZoneLine(settings)]),
    readValue: () => readTimeZone(client),
  });
}
