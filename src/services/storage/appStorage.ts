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

/** Defines every key that the app stores. */
export function createAppStorage(
  { keyValueStorage, secureStorage }: AppServices,
  onUnreadableCountChange: (unreadableCount: number) => void,
) {
  const { createRepository, deleteUnreadableRecords, deleteAllRecords } = createRecordStorage(
    keyValueStorage,
    onUnreadableCountChange,
  );
  const queue = new PQueue({ concurrency: 1 });

  return {
    devices: createRepository('device', deviceSchema),
    drafts: createRepository('draft', calendarDraftSchema),
    profiles: createRepository('profiles', v.array(profileSchema)),
    commandLogs: createRepository('log', v.array(commandLogEntrySchema)),
    backups: createRepository('backup', backupSchema),
    settings: createRepository('settings', appSettingsSchema),
    passwords: createPasswordStorage(secureStorage),
    deleteUnreadableRecords,
    deleteAllRecords,
    /** Serializes read-modify-write operations. Calls must not be nested. */
    runExclusive: <Result>(operation: () => Promise<Result>) => queue.add(operation),
  };
}

export type AppStorage = ReturnType<typeof createAppStorage>;
