import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { addToIndex, deleteIndex, readIndex } from './passwordIndex';
import { StorageError } from './StorageError';
import type { SecureStorage } from './types';

const PASSWORD_KINDS = [
  /** The last one that a join verified. */
  'current',
  /** That of a Wi-Fi change that no connection has confirmed yet. */
  'pending',
  /** That of a change that was still pending when another was sent. The device may have it. */
  'superseded',
] as const;
type PasswordKind = (typeof PASSWORD_KINDS)[number];

export interface PasswordEntry {
  password: string;
  /** A password that is not remembered stays in memory only. */
  isRemembered: boolean;
}

// expo-secure-store rejects a colon, so the key `ap:<deviceId>` is stored as `ap.<deviceId>`.
function getKey(deviceId: string, kind: PasswordKind): string {
  return kind === 'current' ? `ap.${deviceId}` : `ap-${kind}.${deviceId}`;
}

// The native error is dropped because its message may quote the value.
function throwStorageError(): never {
  throw new StorageError('secureStorage', 'Secure storage failed');
}

export function createPasswordStorage(storage: SecureStorage) {
  const transientPasswords = new Map<string, string>();

  async function deletePassword(deviceId: string, kind: PasswordKind): Promise<void> {
    const key = getKey(deviceId, kind);
    transientPasswords.delete(key);
    await storage.removeItem(key).catch(throwStorageError);
  }

  async function deleteDevicePasswords(deviceId: string): Promise<void> {
    await Promise.all(PASSWORD_KINDS.map((kind) => deletePassword(deviceId, kind)));
  }

  return {
    deletePassword,
    deleteDevicePasswords,

    async readPassword(deviceId: string, kind: PasswordKind): Promise<PasswordEntry | null> {
      const key = getKey(deviceId, kind);
      const transientPassword = transientPasswords.get(key);
      if (transientPassword !== undefined) {
        return { password: transientPassword, isRemembered: false };
      }
      // Android throws for an entry that it can no longer decrypt; the user is then asked again.
      const password = await storage.getItem(key).catch(() => null);
      return password === null ? null : { password, isRemembered: true };
    },

    async writePassword(deviceId: string, kind: PasswordKind, entry: PasswordEntry): Promise<void> {
      const key = getKey(deviceId, kind);
      if (entry.isRemembered) {
        await addToIndex(storage, deviceId).catch(throwStorageError);
        await storage.setItem(key, entry.password).catch(throwStorageError);
        transientPasswords.delete(key);
      } else {
        transientPasswords.set(key, entry.password);
        await storage.removeItem(key).catch(throwStorageError);
      }
    },

    discardTransientPassword(deviceId: string): void {
      transientPasswords.delete(getKey(deviceId, 'current'));
    },

    /** Deletes the entries of every device outside `deviceIds`, such as an earlier install's. */
    async deleteOrphanedPasswords(deviceIds: string[]): Promise<void> {
      const indexedIds = await readIndex(storage);
      if (indexedIds.length === 0) return;
      await Promise.all(difference(indexedIds, deviceIds).map(deleteDevicePasswords));
      if (deviceIds.length === 0) await deleteIndex(storage).catch(throwStorageError);
    },

    async deleteAllPasswords(deviceIds: string[]): Promise<void> {
      transientPasswords.clear();
      const indexedIds = await readIndex(storage);
      await Promise.all(union(indexedIds, deviceIds).map(deleteDevicePasswords));
      await deleteIndex(storage).catch(throwStorageError);
    },
  };
}
