import { partition } from 'es-toolkit/array/partition';
import * as v from 'valibot';
import { StorageError } from './StorageError';
import type { KeyValueStorage } from './types';

const STORAGE_FORMAT_VERSION = 1;

/** The records of one type, each stored whole under the key `<name>:<id>`. */
interface Repository<Data> {
  listIds: () => Promise<string[]>;
  /** Resolves null for a missing or unreadable record. */
  readRecord: (id: string) => Promise<Data | null>;
  /** Skips unreadable records. */
  readAllRecords: () => Promise<Data[]>;
  writeRecord: (id: string, data: Data) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
}

export interface RecordStorage {
  createRepository: <Data>(
    name: string,
    schema: v.GenericSchema<unknown, Data>,
  ) => Repository<Data>;
  deleteUnreadableRecords: () => Promise<void>;
  deleteAllRecords: (lastRepositoryName: string) => Promise<void>;
}

function throwUnavailable(error: unknown): never {
  throw new StorageError('unavailable', `Key-value storage failed: ${String(error)}`);
}

/** A corrupt value, or one from a newer format version, is reported and never overwritten. */
export function createRecordStorage(
  storage: KeyValueStorage,
  onUnreadableCountChange: (unreadableCount: number) => void,
): RecordStorage {
  const unreadableKeys = new Set<string>();

  async function listKeys(prefix: string) {
    const keys = await storage.getAllKeys().catch(throwUnavailable);
    return keys.filter((key) => key.startsWith(prefix));
  }

  async function deleteKeys(keys: string[]) {
    for (const key of keys) {
      await storage.removeItem(key).catch(throwUnavailable);
      if (unreadableKeys.delete(key)) onUnreadableCountChange(unreadableKeys.size);
    }
  }

  async function readKeys<Data>(keys: string[], dataSchema: v.GenericSchema<unknown, Data>) {
    if (keys.length === 0) return [];
    const valueSchema = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({ version: v.literal(STORAGE_FORMAT_VERSION), data: dataSchema }),
    );
    const entries = await storage.multiGet(keys).catch(throwUnavailable);
    return entries.flatMap(([key, value]) => {
      if (value === null) return [];
      const result = v.safeParse(valueSchema, value, { abortEarly: true });
      if (result.success) return [result.output.data];
      unreadableKeys.add(key);
      onUnreadableCountChange(unreadableKeys.size);
      return [];
    });
  }

  async function writeKey(key: string, data: unknown) {
    if (unreadableKeys.has(key)) {
      throw new StorageError('unreadable', `The key ${key} holds a value that failed to load`);
    }
    const value = JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
    await storage.setItem(key, value).catch(throwUnavailable);
  }

  return {
    createRepository(name, schema) {
      const prefix = `${name}:`;
      return {
        listIds: async () => (await listKeys(prefix)).map((key) => key.slice(prefix.length)),
        readRecord: async (id) => (await readKeys([prefix + id], schema))[0] ?? null,
        readAllRecords: async () => readKeys(await listKeys(prefix), schema),
        writeRecord: (id, data) => writeKey(prefix + id, data),
        deleteRecord: (id) => deleteKeys([prefix + id]),
      };
    },
    deleteUnreadableRecords: () => deleteKeys([...unreadableKeys]),
    async deleteAllRecords(lastRepositoryName) {
      const isLastKey = (key: string) => key.startsWith(`${lastRepositoryName}:`);
      const [lastKeys, otherKeys] = partition(await listKeys(''), isLastKey);
      await deleteKeys([...otherKeys, ...lastKeys]);
    },
  };
}
