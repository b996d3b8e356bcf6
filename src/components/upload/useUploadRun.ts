import { useState } from 'react';
import type { CalendarDraft } from '../../domain/calendar/draft';
import type { Device } from '../../domain/device';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceClient } from '../../hooks/useConnection';
import { useRuntime } from '../../hooks/useRuntime';
import type { UploadProgress, UploadResult } from '../../services/device/uploadCalendar';
import { uploadDraft } from '../../stores/actions/calendar/uploadDraft';

type UploadRun =
  | { status: 'running'; progress: UploadProgress; cancelRun: () => void }
  | { status: 'finished'; result: UploadResult };

export function useUploadRun(draft: CalendarDraft, device: Device, slot: number) {
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const [run, setRun] = useState<UploadRun | null>(null);

  const [startRun] = useAsyncAction(async () => {
    if (!client) return;
    const abortController = new AbortController();
    const cancelRun = () => abortController.abort();
    const result = await uploadDraft(runtime, client, draft, {
      device,
      slot,
      signal: abortController.signal,
      onProgress: (progress) => setRun({ status: 'running', progress, cancelRun }),
    });
    setRun({ status: 'finished', result });
  });

  return { run, startRun };
}
