import { orderBy } from 'es-toolkit/array/orderBy';
import * as v from 'valibot';
import { integerSchema, positiveIntegerSchema, timestampSchema } from '../schemas';
import { createEventSchema } from './event';

export const MAX_DRAFT_EVENT_COUNT = 1000;

const calendarEventSchema = createEventSchema({
  id: v.string(),
  draftId: v.string(),
  sortOrder: integerSchema,
});
export type CalendarEvent = v.InferOutput<typeof calendarEventSchema>;

export const calendarDraftSchema = v.object({
  id: v.string(),
  deviceId: v.nullable(v.string()),
  title: v.string(),
  targetSlot: v.nullable(positiveIntegerSchema),
  updatedAt: timestampSchema,
  events: v.array(calendarEventSchema),
});
export type CalendarDraft = v.InferOutput<typeof calendarDraftSchema>;

export class DraftLimitError extends RangeError {
  constructor(readonly eventCount: number) {
    super(`eventCount must be at most ${MAX_DRAFT_EVENT_COUNT}, received ${eventCount}`);
    this.name = 'DraftLimitError';
  }
}

/** Lists the drafts that are linked to one slot, most recently edited first. */
export function listLinkedDrafts(
  drafts: CalendarDraft[],
  deviceId: string,
  slot: number,
): CalendarDraft[] {
  const linkedDrafts = drafts.filter(
    (draft) => draft.deviceId === deviceId && draft.targetSlot === slot,
  );
  return orderBy(linkedDrafts, ['updatedAt'], ['desc']);
}
