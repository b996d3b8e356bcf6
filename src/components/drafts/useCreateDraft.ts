import type { EventFields } from '../../domain/calendar/event';
import { useRuntime } from '../../hooks/useRuntime';
import type { CalendarScope } from '../../navigation/types';

/** Returns a function that creates a draft linked to `scope` and resolves its route parameters. */
export function useCreateDraft(scope: CalendarScope) {
  const { createDraft } = useRuntime().stores.drafts.getState();
  const { deviceId } = scope;
  const targetSlot = deviceId === undefined ? null : (scope.slot ?? 1);
  return async (title: string, events: EventFields[]) => {
    const { id } = await createDraft({ title, events, deviceId, targetSlot });
    return { ...scope, draftId: id };
  };
}
