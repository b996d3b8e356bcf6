import { useStore } from 'zustand';
import { refreshProfiles } from '../stores/actions/profiles/refreshProfiles';
import { useDeviceClient } from './useConnection';
import { useDeviceQuery } from './useDeviceQuery';
import { useRuntime } from './useRuntime';
import { useStorageLoad } from './useStorageLoad';

/** Loads the profiles stored for a device on first use. `profiles` is undefined until then. */
export function useStoredProfiles(deviceId: string) {
  const profileStore = useRuntime().stores.profiles;
  const profiles = useStore(profileStore, (state) => state.profilesByDeviceId[deviceId]);
  const storageLoad = useStorageLoad(profiles !== undefined, () =>
    profileStore.getState().loadProfiles(deviceId),
  );
  return { profiles, storageLoad };
}

/** Returns the stored profiles, and merges the device's into them while it is connected. */
export function useProfiles(deviceId: string) {
  const runtime = useRuntime();
  const { profiles, storageLoad } = useStoredProfiles(deviceId);
  const query = useDeviceQuery(useDeviceClient(deviceId), (client) =>
    refreshProfiles(runtime, client, deviceId),
  );

  return {
    profiles: profiles ?? [],
    query,
    /** True while there is nothing to show yet. */
    isLoading: profiles
      ? profiles.length === 0 && query.status === 'loading'
      : !storageLoad.hasFailed,
    hasLoadFailed: storageLoad.hasFailed,
    retryLoad() {
      storageLoad.retryLoad();
      query.refreshData();
    },
  };
}

export type ProfileSource = ReturnType<typeof useProfiles>;
