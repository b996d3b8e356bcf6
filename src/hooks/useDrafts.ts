import { useStore } from 'zustand';
import type { CalendarDraft } from '../domain/calendar/draft';
import { useRuntime } from './useRuntime';
import { useStorageLoad } from './useStorageLoad';

/** Loads the drafts on first use. `drafts` is null until then. */
export function useDrafts() {
  const { drafts, loadDrafts } = useStore(useRuntime().stores.drafts);
  return { drafts, storageLoad: useStorageLoad(drafts !== null, loadDrafts) };
}

export function useDraft(draftId: string | undefined): CalendarDraft | undefined {
  return useStore(useRuntime().stores.drafts, (state) =>
    draftId ? state.findDraft(draftId) : undefined,
  );
}
