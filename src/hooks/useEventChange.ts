import type { CalendarEvent } from '../domain/calendar/draft';
import type { EventInput } from '../stores/draftStore';
import { useRuntime } from './useRuntime';
import { useSnackbar } from './useSnackbar';

/** Returns a function that stores a change to a draft's events and then shows `message` with Undo. */
export function useEventChange() {
  const { updateEvents } = useRuntime().stores.drafts.getState();
  const { showUndo } = useSnackbar();

  return async (
    draftId: string,
    message: string,
    getEvents: (events: CalendarEvent[]) => EventInput[],
  ) => {
    let previousEvents: CalendarEvent[] = [];
    await updateEvents(draftId, (events) => {
      previousEvents = events;
      return getEvents(events);
    });
    // Each change replaces the snackbar, so Undo never reverts a later change.
    showUndo(message, () => updateEvents(draftId, () => previousEvents));
  };
}
