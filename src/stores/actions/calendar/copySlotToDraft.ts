import { type CalendarDraft, listLinkedDrafts } from '../../../domain/calendar/draft';
import { areEventListsEqual } from '../../../domain/calendar/event';
import type { Device } from '../../../domain/device';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import { readSlot } from './readSlots';

export interface SlotCopy {
  device: Device;
  slot: number;
  /** The title of the draft, if one has to be created. */
  title: string;
}

/** Resolves a linked draft with the events of the slot, created if needed. Undefined if it is empty. */
export async function copySlotToDraft(
  runtime: Runtime,
  client: DeviceClient,
  { device, slot, title }: SlotCopy,
): Promise<CalendarDraft | undefined> {
  const { loadDrafts, createDraft } = runtime.stores.drafts.getState();
  const events = await readSlot(runtime, client, slot);
  if (events.length === 0) return undefined;

  const linkedDrafts = listLinkedDrafts(await loadDrafts(), device.id, slot);
  return (
    linkedDrafts.find((draft) => areEventListsEqual(draft.events, events)) ??
    createDraft({ title, events, deviceId: device.id, targetSlot: slot })
  );
}
