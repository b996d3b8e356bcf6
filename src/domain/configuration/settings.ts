import * as v from 'valibot';
import { createRangeSchema } from '../schemas';

export const MAX_SHIFT_MIN = 720;

const MINUTES_PER_DAY = 1440;
// A POSIX TZ rule allows transition times from -167 to 167 hours.
const MAX_TRANSITION_MINUTE = 168 * 60 - 1;

export const clockSettingsSchema = v.object({
  mechanism: v.string(),
  /** The offset of the hands from the controller's time, positive ahead. */
  shiftMin: createRangeSchema(-MAX_SHIFT_MIN, MAX_SHIFT_MIN),
});
export type ClockSettings = v.InferOutput<typeof clockSettingsSchema>;

export const dstTransitionSchema = v.object({
  month: createRangeSchema(1, 12),
  /** 5 means the last such weekday of the month. */
  weekOfMonth: createRangeSchema(1, 5),
  weekday: createRangeSchema(1, 7),
  /** In the local time in force before the change; may be negative or exceed one day. */
  minuteOfDay: createRangeSchema(-MAX_TRANSITION_MINUTE, MAX_TRANSITION_MINUTE),
});
export type DstTransition = v.InferOutput<typeof dstTransitionSchema>;

const dstRuleSchema = v.object({
  offsetMin: createRangeSchema(1, MINUTES_PER_DAY),
  start: dstTransitionSchema,
  end: dstTransitionSchema,
});
export type DstRule = v.InferOutput<typeof dstRuleSchema>;

export const timeZoneSettingsSchema = v.pipe(
  v.object({
    /** An IANA name, or empty for a custom zone. */
    tz: v.pipe(v.string(), v.regex(/^[^\r\n]*$/)),
    standardOffsetMin: createRangeSchema(-MINUTES_PER_DAY, MINUTES_PER_DAY),
    dstEnabled: v.boolean(),
    dstRule: v.nullable(dstRuleSchema),
  }),
  v.check(({ dstEnabled, dstRule }) => !dstEnabled || dstRule !== null),
);
export type TimeZoneSettings = v.InferOutput<typeof timeZoneSettingsSchema>;
