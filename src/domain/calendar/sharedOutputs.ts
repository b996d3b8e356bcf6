import { intersection } from 'es-toolkit/array/intersection';
import { uniq } from 'es-toolkit/array/uniq';
import type { EventFields } from './event';

function listOutputs(events: EventFields[]): string[] {
  return uniq(events.map(({ output }) => output));
}

/** Every slot runs, so another slot that drives an output of `events` rings along with them. */
export function findSharedOutputs(
  events: EventFields[],
  targetSlot: number,
  eventsBySlot: ReadonlyMap<number, EventFields[]>,
): { slot: number; outputs: string[] }[] {
  const outputs = listOutputs(events);
  return [...eventsBySlot]
    .map(([slot, slotEvents]) => ({
      slot,
      outputs: intersection(outputs, listOutputs(slotEvents)),
    }))
    .filter((entry) => entry.slot !== targetSlot && entry.outputs.length > 0);
}
