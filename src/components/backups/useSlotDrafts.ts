import { orderBy } from 'es-toolkit/array/orderBy';
import { useState } from 'react';
import { listLinkedDrafts } from '../../domain/calendar/draft';
import type { Device } from '../../domain/device';
import { listNumbers } from '../../domain/firmware';
import { useDrafts } from '../../hooks/useDrafts';

export type SlotDrafts = ReturnType<typeof useSlotDrafts>;

/** Holds the draft chosen for each slot, which starts as the newest draft linked to that slot. */
export function useSlotDrafts(device: Device) {
  const { drafts, storageLoad } = useDrafts();
  const [chosenIdsBySlot, setChosenIdsBySlot] = useState<Record<number, string>>({});
  const sortedDrafts = drafts && orderBy(drafts, ['updatedAt'], ['desc']);

  function findDraft(slot: number) {
    const chosenId = chosenIdsBySlot[slot];
    if (chosenId === undefined) return listLinkedDrafts(drafts ?? [], device.id, slot)[0];
    return drafts?.find(({ id }) => id === chosenId);
  }

  return {
    drafts: sortedDrafts,
    storageLoad,
    findDraft,
    chooseDraft: (slot: number, draftId: string) =>
      setChosenIdsBySlot({ ...chosenIdsBySlot, [slot]: draftId }),
    eventsBySlot: new Map(
      listNumbers(device.limits.slotCount).map((slot) => [slot, findDraft(slot)?.events ?? []]),
    ),
  };
}
