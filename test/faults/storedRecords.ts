import { mapValues } from 'es-toolkit/object';
import storageFixture from '../fixtures/storage-format-1.json';
import { createEnvironment } from '../support/environment';
import { startRuntime } from '../support/runtime';

export const DEVICE_ID = 'device-1';
export const FIXTURE_RECORDS = mapValues(storageFixture, ({ data }) => data);

/** Starts the app on the fixture of storage format 1, with `replacedValues` stored over it. */
export async function startFromFixture(replacedValues = {}) {
  const environment = await createEnvironment();
  const { keyValueStorage, secureStorage } = environment.services;
  for (const [key, value] of Object.entries(storageFixture)) {
    keyValueStorage.values.set(key, replacedValues[key] ?? JSON.stringify(value));
  }
  secureStorage.values.set('ap-index.0', DEVICE_ID);
  secureStorage.values.set(`ap-pending.${DEVICE_ID}`, environment.simulator.device.password);
  return { ...environment, runtime: await startRuntime(environment.services) };
}

/** Loads every store, and returns what each holds under its key in the fixture. */
export async function loadAllRecords({ stores }) {
  await stores.profiles.getState().loadProfiles(DEVICE_ID);
  await stores.commandLog.getState().loadLog(DEVICE_ID);
  await stores.drafts.getState().loadDrafts();
  await stores.backups.getState().loadBackups();
  return {
    'device:device-1': stores.devices.getState().devices[0],
    'profiles:device-1': stores.profiles.getState().profilesByDeviceId[DEVICE_ID],
    'draft:draft-1': stores.drafts.getState().drafts[0],
    'log:device-1': stores.commandLog.getState().entriesByDeviceId[DEVICE_ID],
    'backup:backup-1': stores.backups.getState().backups[0],
    'settings:app': stores.settings.getState().settings,
  };
}
