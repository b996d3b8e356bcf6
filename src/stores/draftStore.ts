import { createStore } from 'zustand/vanilla';
import {
  type CalendarDraft,
  type CalendarEvent,
  DraftLimitError,
  MAX_DRAFT_EVENT_COUNT,
} from '../domain/calendar/draft';
import { type EventFields, sortEvents } from '../domain/calendar/event';
import { createUniqueTitle } from '../domain/text';
import type { AppStorage } from '../services/storage/appStorage';
import type { AppServices } from '../services/types';

/** An event without an `id` is new and receives one. */
export type EventInput = EventFields & { id?: string };

type DraftLink = Pick<CalendarDraft, 'deviceId' | 'targetSlot'>;

interface DraftState {
  /** Null until `loadDrafts` has run: start-up reads only the keys. */
  drafts: CalendarDraft[] | null;
  draftCount: number;
  findDraft: (draftId: string) => CalendarDraft | undefined;
  countDrafts: () => Promise<void>;
  loadDrafts: () => Promise<CalendarDraft[]>;
  /** Every event receives a new id, and a title that is taken receives a number. */
  createDraft: (
    fields: { title: string; events: EventFields[] } & Partial<DraftLink>,
  ) => Promise<CalendarDraft>;
  renameDraft: (draftId: string, title: string) => Promise<void>;
  linkDraft: (draftId: string, link: DraftLink) => Promise<void>;
  updateEvents: (
    draftId: string,
    getEvents: (events: CalendarEvent[]) => EventInput[],
  ) => Promise<void>;
  deleteDraft: (draftId: string) => Promise<void>;
  /** Undoes `deleteDraft`. */
  restoreDraft: (draft: CalendarDraft) => Promise<void>;
}

export function createDraftStore(storage: AppStorage, { generateId, getCurrentTime }: AppServices) {
  const getTimestamp = () => getCurrentTime().toISOString();

  function buildEvents(draftId: string, events: EventInput[]): CalendarEvent[] {
    if (events.length > MAX_DRAFT_EVENT_COUNT) throw new DraftLimitError(events.length);
    return sortEvents(events).map((event, sortOrder) => ({
      ...event,
      id: event.id ?? generateId(),
      draftId,
      sortOrder,
    }));
  }

  return createStore<DraftState>((set, get) => {
    const setDrafts = (drafts: CalendarDraft[]) => set({ drafts, draftCount: drafts.length });

    async function readDrafts() {
      const drafts = get().drafts ?? (await storage.drafts.readAllRecords());
      setDrafts(drafts);
      return drafts;
    }

    async function writeDraft(draft: CalendarDraft) {
      const drafts = await readDrafts();
      await storage.drafts.writeRecord(draft.id, draft);
      setDrafts([draft, ...drafts.filter(({ id }) => id !== draft.id)]);
    }

    function updateDraft(
      draftId: string,
      getChanges: (draft: CalendarDraft) => Partial<CalendarDraft>,
    ) {
      return storage.runExclusive(async () => {
        const draft = (await readDrafts()).find(({ id }) => id === draftId);
        if (draft) await writeDraft({ ...draft, ...getChanges(draft) });
      });
    }

    return {
      drafts: null,
      draftCount: 0,

      findDraft: (draftId) => get().drafts?.find(({ id }) => id === draftId),

      countDrafts: async () => set({ draftCount: (await storage.drafts.listIds()).length }),

      loadDrafts: () => storage.runExclusive(readDrafts),

      createDraft: ({ title, events, deviceId = null, targetSlot = null }) =>
        storage.runExclusive(async () => {
          const id = generateId();
          const newEvents = events.map((event) => ({ ...event, id: generateId() }));
          const takenTitles = (await readDrafts()).map((storedDraft) => storedDraft.title);
          const draft = {
            id,
            title: createUniqueTitle(title, takenTitles),
            deviceId,
            targetSlot,
            updatedAt: getTimestamp(),
            events: buildEvents(id, newEvents),
          };
          await writeDraft(draft);
          return draft;
        }),

      renameDraft: (draftId, title) =>
        updateDraft(draftId, () => ({ title, updatedAt: getTimestamp() })),

      linkDraft: (draftId, link) => updateDraft(draftId, () => link),

      updateEvents: (draftId, getEvents) =>
        updateDraft(draftId, ({ events }) => ({
          events: buildEvents(draftId, getEvents(events)),
          updatedAt: getTimestamp(),
        })),

      deleteDraft: (draftId) =>
        storage.runExclusive(async () => {
          const drafts = await readDrafts();
          await storage.drafts.deleteRecord(draftId);
          setDrafts(drafts.filter(({ id }) => id !== draftId));
        }),

      restoreDraft: (draft) => storage.runExclusive(() => writeDraft(draft)),
    };
  });
}
