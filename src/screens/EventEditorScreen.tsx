import { EventEditor } from '../components/eventEditor/EventEditor';
import { useDevice } from '../hooks/useDevice';
import { useDraft } from '../hooks/useDrafts';
import type { RootScreenProps } from '../navigation/types';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>) {
  const { draftId, deviceId, eventId } = route.params;
  const event = useDraft(draftId)?.events.find(({ id }) => id === eventId);
  return <EventEditor draftId={draftId} event={event} device={useDevice(deviceId)} />;
}
