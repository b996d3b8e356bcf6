import { createDeviceProbe } from '../services/device/deviceProbe';
import { createAppStorage } from '../services/storage/appStorage';
import type { AppServices } from '../services/types';
import { createBackupStore } from './backupStore';
import { createCommandLogStore } from './commandLogStore';
import { createConfigurationStore } from './configurationStore';
import { createConnectionStore } from './connectionStore';
import { createDeviceStore } from './deviceStore';
import { createDraftStore } from './draftStore';
import { createProfileStore } from './profileStore';
import { createRemoteStore } from './remoteStore';
import { createSettingsStore } from './settingsStore';
import { createSlotStore } from './slotStore';
import { createSnackbarStore } from './snackbarStore';
import { createStatusStore } from './statusStore';
import { createStorageStatusStore } from './storageStatusStore';

/** Builds the state of one running app from `services`. Actions take it as their first argument. */
export function createRuntime(services: AppServices) {
  const storageStatus = createStorageStatusStore();
  const storage = createAppStorage(services, (unreadableCount) =>
    storageStatus.setState({ unreadableCount }),
  );

  return {
    services,
    storage,
    deviceProbe: createDeviceProbe(services.httpClient),
    stores: {
      storageStatus,
      snackbar: createSnackbarStore(),
      connection: createConnectionStore(),
      devices: createDeviceStore(storage),
      drafts: createDraftStore(storage, services),
      slots: createSlotStore(),
      profiles: createProfileStore(storage),
      remote: createRemoteStore(),
      status: createStatusStore(),
      configuration: createConfigurationStore(),
      backups: createBackupStore(storage),
      commandLog: createCommandLogStore(storage, services),
      settings: createSettingsStore(storage),
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
