import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { useDevice } from '../../hooks/useDevice';
import { useDraft } from '../../hooks/useDrafts';
import type { CalendarScope, RootNavigation } from '../../navigation/types';
import { UploadFlow } from './UploadFlow';

/** `startUpload` connects first if needed. The caller renders `uploadSheet`. */
export function useUpload(scope: CalendarScope, initialDraftId?: string) {
  const navigation = useNavigation<RootNavigation>();
  const { reconnectDevice } = useConnectNavigation();
  const device = useDevice(scope.deviceId);
  const status = useConnectionStatus(scope.deviceId);
  const [uploadDraftId, setUploadDraftId] = useState(initialDraftId);
  const draft = useDraft(uploadDraftId);

  function startUpload(draftId: string) {
    if (!device) {
      return navigation.navigate('DevicePicker', {
        destination: { name: 'Draft', params: { draftId, shouldUpload: true } },
      });
    }
    if (status === 'idle' || status === 'failed') reconnectDevice(device);
    setUploadDraftId(draftId);
  }

  const uploadSheet = draft && device && (
    <UploadFlow
      draft={draft}
      device={device}
      selectedSlot={scope.slot}
      onClose={() => setUploadDraftId(undefined)}
    />
  );
  return { startUpload, uploadSheet };
}
