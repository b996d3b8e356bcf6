import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CalendarDraft } from '../domain/calendar/draft';
import { useRuntime } from './useRuntime';

/** Loads the drafts on first use. `drafts` is null until then. */
export function useDrafts() {
  const draftStore = useRuntime().stores.drafts;
  const drafts = useStore(draftStore, (state) => state.drafts);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (drafts !== null || hasFailed) return;
    draftStore
      .getState()
      .loadDrafts()
      .catch(() => setHasFailed(true));
  }, [draftStore, drafts, hasFailed]);

  return { drafts, hasFailed, retryLoad: () => setHasFailed(false) };
}

export function useDraft(draftId: string | undefined): CalendarDraft | undefined {
  return useStore(useRuntime().stores.drafts, (state) =>
    draftId ? state.findDraft(draftId) : undefined,
  );
}
