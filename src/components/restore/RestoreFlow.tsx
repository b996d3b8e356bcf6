import { noop } from 'es-toolkit/function/noop';
import { useRef, useState } from 'react';
import type { Backup } from '../../domain/backup/backup';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceClient } from '../../hooks/useConnection';
import { useRuntime } from '../../hooks/useRuntime';
import { createSteps, type RestoreStep, runRestore } from '../../stores/actions/backup/runRestore';
import { refreshStatus } from '../../stores/actions/configuration/refreshStatus';
import { RestoreReport } from './RestoreReport';
import { RestoreReview } from './RestoreReview';

interface RestoreFlowProps {
  backup: Backup;
  device: Device;
  onDone: () => void;
}

export function RestoreFlow({ backup, device, onDone }: RestoreFlowProps) {
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const [steps, setSteps] = useState<RestoreStep[] | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  const [startRestore, isRunning] = useAsyncAction(async (initialSteps: RestoreStep[]) => {
    if (!client) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    await runRestore(runtime, client, {
      device,
      steps: initialSteps,
      signal,
      onProgress: setSteps,
    });
    // A new zone changes the time on the open tabs. A failed read does not affect the report.
    if (hasCapability(device, 'status')) refreshStatus(runtime, client, device.id).catch(noop);
  });

  if (!steps) {
    return (
      <RestoreReview
        backup={backup}
        device={device}
        onConfirm={(parts) => startRestore(createSteps(parts))}
      />
    );
  }
  return (
    <RestoreReport
      backup={backup}
      device={device}
      steps={steps}
      isRunning={isRunning}
      onCancel={() => abortControllerRef.current?.abort()}
      onRetry={() => startRestore(steps)}
      onDone={onDone}
    />
  );
}
