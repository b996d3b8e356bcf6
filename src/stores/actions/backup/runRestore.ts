import type { RestorePart } from '../../../domain/backup/restorePlan';
import type { Device } from '../../../domain/device';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { DeviceErrorKind } from '../../../services/device/DeviceError';
import { StorageError } from '../../../services/storage/StorageError';
import type { Runtime } from '../../runtime';
import { applyRestoreChange } from './applyRestoreChange';

type StepResult =
  | { status: 'waiting' | 'running' | 'verified' | 'sent' | 'skipped' }
  | {
      status: 'failed';
      cause: DeviceErrorKind | 'mismatch' | 'unconfirmed' | 'cancelled' | 'storage';
    };

export interface RestoreStep extends RestorePart {
  result: StepResult;
}

interface RestoreRun {
  device: Device;
  steps: RestoreStep[];
  signal?: AbortSignal;
  onProgress?: (steps: RestoreStep[]) => void;
}

export function createSteps(parts: RestorePart[]): RestoreStep[] {
  return parts.map((part) => ({
    ...part,
    result: { status: part.isSelected ? 'waiting' : 'skipped' },
  }));
}

async function runStep(
  runtime: Runtime,
  client: DeviceClient,
  run: RestoreRun,
  { change }: RestoreStep,
): Promise<StepResult> {
  if (run.signal?.aborted) return { status: 'failed', cause: 'cancelled' };
  try {
    const result = await applyRestoreChange(runtime, client, run, change);
    if (result.status === 'verified' || result.status === 'sent') return result;
    if (result.status === 'failed' || result.status === 'incomplete') {
      return { status: 'failed', cause: result.errorKind };
    }
    return { status: 'failed', cause: result.status };
  } catch (error) {
    if (error instanceof StorageError) return { status: 'failed', cause: 'storage' };
    throw error;
  }
}

/** Writes each step that is waiting or has failed. A failure does not stop the later steps. */
export async function runRestore(
  runtime: Runtime,
  client: DeviceClient,
  run: RestoreRun,
): Promise<RestoreStep[]> {
  let steps = run.steps.map((step): RestoreStep =>
    step.result.status === 'failed' ? { ...step, result: { status: 'waiting' } } : step,
  );

  function setResult(stepId: string, result: StepResult) {
    steps = steps.map((step) => (step.id === stepId ? { ...step, result } : step));
    run.onProgress?.(steps);
  }

  for (const step of steps.filter(({ result }) => result.status === 'waiting')) {
    setResult(step.id, { status: 'running' });
    setResult(step.id, await runStep(runtime, client, run, step));
  }
  return steps;
}
