import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const positiveIntegerSchema = v.pipe(integerSchema, v.minValue(1));
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isValid(parseISO(text))),
);

export function createRangeSchema(min: number, max: number) {
  return v.pipe(integerSchema, v.minValue(min), v.maxValue(max));
}
