import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import * as v from 'valibot';
import {
  type DstRule,
  type DstTransition,
  dstTransitionSchema,
  type TimeZoneSettings,
} from '../../domain/configuration/settings';
import { createRangeSchema } from '../../domain/schemas';
import { formatOffset, formatSignedTime, parseSignedTime } from '../../domain/timeZone/signedTime';

const MIN_STANDARD_OFFSET_MIN = -12 * 60;
const MAX_STANDARD_OFFSET_MIN = 14 * 60;
const MAX_DST_OFFSET_MIN = 24 * 60;

/** Central Europe's rule, as the starting point for a zone that has none. */
const INITIAL_RULE: DstRule = {
  offsetMin: 60,
  start: { month: 3, weekOfMonth: 5, weekday: 7, minuteOfDay: 120 },
  end: { month: 10, weekOfMonth: 5, weekday: 7, minuteOfDay: 180 },
};

function createMinutesSchema(rangeSchema: v.GenericSchema<number>) {
  return v.pipe(v.string(), v.transform(parseSignedTime), v.number(), rangeSchema);
}

const transitionSchema = v.object({
  ...dstTransitionSchema.entries,
  minuteOfDay: createMinutesSchema(dstTransitionSchema.entries.minuteOfDay),
});

const ruleSchema = v.pipe(
  v.object({
    offsetMin: createMinutesSchema(createRangeSchema(1, MAX_DST_OFFSET_MIN)),
    start: transitionSchema,
    end: transitionSchema,
  }),
  v.forward(
    v.check(
      ({ start, end }) =>
        start.month !== end.month ||
        start.weekOfMonth !== end.weekOfMonth ||
        start.weekday !== end.weekday,
    ),
    ['end', 'month'],
  ),
);

const standardOffsetMin = createMinutesSchema(
  createRangeSchema(MIN_STANDARD_OFFSET_MIN, MAX_STANDARD_OFFSET_MIN),
);

export interface ZoneFormValues {
  standardOffsetMin: string;
  dstEnabled: boolean;
  dstRule: v.InferInput<typeof ruleSchema>;
}

/** The rule's fields are hidden while daylight saving is off, and are then dropped unchecked. */
export const zoneFormSchema = v.pipe(
  v.custom<ZoneFormValues>(isPlainObject),
  v.transform((values) => ({
    ...values,
    tz: '',
    dstRule: values.dstEnabled ? values.dstRule : null,
  })),
  v.object({
    tz: v.string(),
    standardOffsetMin,
    dstEnabled: v.boolean(),
    dstRule: v.nullable(ruleSchema),
  }),
);

function createTransitionValues(transition: DstTransition) {
  return { ...transition, minuteOfDay: formatSignedTime(transition.minuteOfDay) };
}

export function createZoneFormValues(settings: TimeZoneSettings): ZoneFormValues {
  const { offsetMin, start, end } = settings.dstRule ?? INITIAL_RULE;
  return {
    standardOffsetMin: formatOffset(settings.standardOffsetMin),
    dstEnabled: settings.dstEnabled,
    dstRule: {
      offsetMin: formatSignedTime(offsetMin),
      start: createTransitionValues(start),
      end: createTransitionValues(end),
    },
  };
}
