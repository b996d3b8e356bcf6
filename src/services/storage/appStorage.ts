import PQueue from 'p-queue';
import * as v from 'valibot';
import { appSettingsSchema } from '../../domain/appSettings';
import { backupSchema } from '../../domain/backup/backup';
import { calendarDraftSchema } from '../../domain/calendar/draft';
import { commandLogEntrySchema } from '../../domain/commandLog';
import { deviceSchema } from '../../domain/device';
import { profileSchema } from '../../domain/profiles/profile';
import type { AppServices } from '../types';
import { createPasswordStorage } from './passwordStorage';
import { createRecordStorage } from './recordStorage';

const DEVICE_REPOSITORY_NAME = 'device';

/** Defines every key that the app stores. */
export function createAppStorage(
  { keyValueStorage, secureStorage }: AppServices,
  onUnreadableCountChange: (unreadableCount: number) => void,
) {
  const { createRepository, deleteUnreadableRecords, deleteAllRecords } = createRecordStorage(
    keyValueStorage,
    onUnreadableCountChange,
  );
  const recordQueue = new PQueue({ concurrency: 1 });
  const credentialQueue = new PQueue({ concurrency: 1 });

  return {
    devices: createRepository(DEVICE_REPOSITORY_NAME, deviceSchema),
    drafts: createRepository('draft', calendarDraftSchema),
    profiles: createRepository('profiles', v.array(profileSchema)),
    commandLogs: createRepository('log', v.array(commandLogEntrySchema)),
    backups: createRepository('backup', backupSchema),
    settings: createRepository('settings', appSettingsSchema),
    passwords: createPasswordStorage(secureStorage),
    deleteUnreadableRecords,
    /** Devices go last, so that an interruption leaves no record without its device. */
    deleteAllRecords: () => deleteAllRecords(DEVICE_REPOSITORY_NAME),
    /** Serializes read-modify-write operations. Calls must not be nested. */
    runExclusive: <Result>(operation: () => Promise<Result>) => recordQueue.add(operation),
    /**
     * Serializes operations that change both a device record and its passwords. They may call
     * `runExclusive`. Calls must not be nested.
     */
    runCredentialOperation: <Result>(operation: () => Promise<Result>) =>
      credentialQueue.add(operation),
  };
}

export type AppStorage = ReturnType<typeof createAppStorage>;
