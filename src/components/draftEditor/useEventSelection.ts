import { usePreventRemove } from '@react-navigation/native';
import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import { useCallback, useState } from 'react';
import type { CalendarEvent } from '../../domain/calendar/draft';

/** `selectedIds` is null outside the selection mode, which the back action also ends. */
export function useEventSelection(events: CalendarEvent[]) {
  const [storedIds, setSelectedIds] = useState<string[] | null>(null);
  usePreventRemove(storedIds !== null, () => setSelectedIds(null));

  const toggleSelection = useCallback(
    (eventId: string) => setSelectedIds((ids) => xor(ids ?? [], [eventId])),
    [],
  );
  // Undo can remove an event after it has been selected.
  const selectedIds =
    storedIds &&
    intersection(
      storedIds,
      events.map(({ id }) => id),
    );

  return { selectedIds, setSelectedIds, toggleSelection };
}
