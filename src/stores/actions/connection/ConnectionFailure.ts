import type { FailureReason } from '../../../domain/connectionState';
import type { FailureDetail } from '../../connectionStore';

export class ConnectionFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly detail: FailureDetail | null = null,
  ) {
    super(`The connection attempt failed with reason ${reason}`);
    this.name = 'ConnectionFailure';
  }
}

/** Stops a cancelled attempt between two steps. React Native's AbortSignal lacks throwIfAborted. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The connection attempt was cancelled');
}
