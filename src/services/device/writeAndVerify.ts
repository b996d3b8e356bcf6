import { isEqual } from 'es-toolkit/predicate/isEqual';
import { type DeviceErrorKind, requireDeviceError } from './DeviceError';

export type WriteResult<Value> =
  | { status: 'verified' }
  /** The device answered OK but holds `actual`. */
  | { status: 'mismatch'; actual: Value }
  /** The device answered OK but the read-back failed. */
  | { status: 'unconfirmed' }
  | { status: 'failed'; errorKind: DeviceErrorKind };

interface VerifiedWrite<Value> {
  expected: Value;
  writeValue: () => Promise<void>;
  readValue: () => Promise<Value>;
}

/** A setting counts as saved only when it reads back equal. */
export async function writeAndVerify<Value>({
  expected,
  writeValue,
  readValue,
}: VerifiedWrite<Value>): Promise<WriteResult<Value>> {
  try {
    await writeValue();
  } catch (error) {
    return { status: 'failed', errorKind: requireDeviceError(error).kind };
  }
  try {
    const actual = await readValue();
    return isEqual(actual, expected) ? { status: 'verified' } : { status: 'mismatch', actual };
  } catch (error) {
    requireDeviceError(error);
    return { status: 'unconfirmed' };
  }
}
