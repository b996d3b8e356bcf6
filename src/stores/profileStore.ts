import { sortBy } from 'es-toolkit/array/sortBy';
import { noop } from 'es-toolkit/function/noop';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { findProfile, type Profile } from '../domain/profiles/profile';
import type { AppStorage } from '../services/storage/appStorage';

/** Nothing is written if the result equals `profiles`. */
type ProfilesUpdate = (profiles: Profile[]) => Profile[];

interface ProfileState {
  /** In index order. A device is absent until its profiles have been loaded. */
  profilesByDeviceId: Record<string, Profile[]>;
  loadProfiles: (deviceId: string) => Promise<void>;
  readProfile: (deviceId: string, index: number) => Promise<Profile | null>;
  updateProfiles: (deviceId: string, getProfiles: ProfilesUpdate) => Promise<void>;
  /** For the result of a device read: full storage must not leave stale profiles on screen. */
  cacheProfiles: (deviceId: string, getProfiles: ProfilesUpdate) => Promise<void>;
  deleteProfiles: (deviceId: string) => Promise<void>;
  /** Keeps a refresh from running between a command and its read-back. Calls must not be nested. */
  runDeviceOperation: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createProfileStore(storage: AppStorage) {
  const operationQueue = new PQueue({ concurrency: 1 });

  return createStore<ProfileState>((set, get) => {
    function setProfiles(deviceId: string, profiles: Profile[]) {
      set({ profilesByDeviceId: { ...get().profilesByDeviceId, [deviceId]: profiles } });
    }

    async function readStoredProfiles(deviceId: string) {
      return (
        get().profilesByDeviceId[deviceId] ?? (await storage.profiles.readRecord(deviceId)) ?? []
      );
    }

    /** Resolves null if `getProfiles` changes nothing. */
    async function computeUpdate(deviceId: string, getProfiles: ProfilesUpdate) {
      const storedProfiles = await readStoredProfiles(deviceId);
      const profiles = sortBy(getProfiles(storedProfiles), ['index']);
      return isEqual(profiles, storedProfiles) ? null : profiles;
    }

    return {
      profilesByDeviceId: {},

      loadProfiles: (deviceId) =>
        storage.runExclusive(async () => setProfiles(deviceId, await readStoredProfiles(deviceId))),

      readProfile: (deviceId, index) =>
        storage.runExclusive(async () => findProfile(await readStoredProfiles(deviceId), index)),

      updateProfiles: (deviceId, getProfiles) =>
        storage.runExclusive(async () => {
          const profiles = await computeUpdate(deviceId, getProfiles);
          if (!profiles) return;
          await storage.profiles.writeRecord(deviceId, profiles);
          setProfiles(deviceId, profiles);
        }),

      cacheProfiles: (deviceId, getProfiles) =>
        storage.runExclusive(async () => {
          const profiles = await computeUpdate(deviceId, getProfiles);
          if (!profiles) return;
          setProfiles(deviceId, profiles);
          // A failed write loses nothing: every edit is already stored, and the device has the rest.
          await storage.profiles.writeRecord(deviceId, profiles).catch(noop);
        }),

      deleteProfiles: (deviceId) =>
        storage.runExclusive(async () => {
          await storage.profiles.deleteRecord(deviceId);
          set({ profilesByDeviceId: omit(get().profilesByDeviceId, [deviceId]) });
        }),

      runDeviceOperation: (operation) => operationQueue.add(operation),
    };
  });
}
