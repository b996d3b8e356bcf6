import type { EventFields } from '../../domain/calendar/event';
import { createUniqueTitle } from '../../domain/text';
import { useRuntime } from '../../hooks/useRuntime';
import type { CalendarScope } from '../../navigation/types';

/** Returns a function that creates a draft linked to `scope` and resolves its route parameters. */
export function useCreateDraft(scope: CalendarScope) {
  const draftStore = useRuntime().stores.drafts;
  return async (title: string, events: EventFields[]) => {
    const { loadDrafts, createDraft } = draftStore.getState();
    const titles = (await loadDrafts()).map((draft) => draft.title);
    const { id } = await createDraft({
      title: createUniqueTitle(title, titles),
      events,
      deviceId: scope.deviceId,
      targetSlot: scope.deviceId === undefined ? null : (scope.slot ?? 1),
    });
    return { ...scope, draftId: id };
  };
}
