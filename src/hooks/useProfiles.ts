import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { refreshProfiles } from '../stores/actions/profiles/refreshProfiles';
import { useDeviceClient } from './useConnection';
import { useDeviceQuery } from './useDeviceQuery';
import { useRuntime } from './useRuntime';

/** Loads the profiles stored for a device on first use. `profiles` is undefined until then. */
export function useStoredProfiles(deviceId: string) {
  const profileStore = useRuntime().stores.profiles;
  const profiles = useStore(profileStore, (state) => state.profilesByDeviceId[deviceId]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (profiles || hasFailed) return;
    profileStore
      .getState()
      .loadProfiles(deviceId)
      .catch(() => setHasFailed(true));
  }, [profileStore, deviceId, profiles, hasFailed]);

  return { profiles, hasFailed: hasFailed && !profiles, retryLoad: () => setHasFailed(false) };
}

/** Returns the stored profiles, and merges the device's into them while it is connected. */
export function useProfiles(deviceId: string) {
  const runtime = useRuntime();
  const { profiles, hasFailed, retryLoad } = useStoredProfiles(deviceId);
  const query = useDeviceQuery(useDeviceClient(deviceId), (client) =>
    refreshProfiles(runtime, client, deviceId),
  );

  return {
    profiles: profiles ?? [],
    query,
    /** True while there is nothing to show yet. */
    isLoading: profiles ? profiles.length === 0 && query.status === 'loading' : !hasFailed,
    hasLoadFailed: hasFailed,
    retryLoad() {
      retryLoad();
      query.refreshData();
    },
  };
}

export type ProfileSource = ReturnType<typeof useProfiles>;
