export type DeviceErrorKind =
  /** The device answered ERROR. */
  | 'rejected'
  | 'timeout'
  | 'network'
  | 'invalidResponse'
  /** HTTP 409: another serial number, or a stale sequence number. Nothing was executed. */
  | 'conflict'
  /** The request never left the phone: it was cancelled, or the link was already down. */
  | 'notSent';

/** Never holds a request line, a response body or an axios error: each can contain a password. */
export class DeviceError extends Error {
  constructor(
    readonly kind: DeviceErrorKind,
    message: string,
    /** The number of lines of the request that the device answered with OK. */
    readonly acknowledgedLineCount = 0,
  ) {
    super(message);
    this.name = 'DeviceError';
  }
}

/** Narrows a caught value. Anything but a DeviceError is rethrown. */
export function requireDeviceError(error: unknown): DeviceError {
  if (error instanceof DeviceError) return error;
  throw error;
}

/** Whether the device may have executed a command that failed with `kind`. */
export function isOutcomeUnknown(kind: DeviceErrorKind): boolean {
  return kind === 'timeout' || kind === 'network' || kind === 'invalidResponse';
}
