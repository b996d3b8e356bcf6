import pTimeout from 'p-timeout';
import * as v from 'valibot';

const DEFAULT_TIMEOUT_MS = 5000;

const codedErrorSchema = v.object({ code: v.string() });

/** Several methods of the native module can stay pending forever. */
export function applyTimeout<Result>(
  nativeCall: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(nativeCall, { milliseconds: timeoutMs });
}

export function getErrorCode(error: unknown): string | null {
  return v.is(codedErrorSchema, error) ? error.code : null;
}
