import { findProfile, type Profile } from '../../../domain/profiles/profile';
import type { ProfileMetadata } from '../../../domain/profiles/syncState';
import type { Runtime } from '../../runtime';

export function createMetadata({ services }: Runtime, deviceId: string): ProfileMetadata {
  return {
    id: services.generateId(),
    deviceId,
    updatedAt: services.getCurrentTime().toISOString(),
  };
}

/** Replaces the record at `index`, where null is none. Does nothing if the device has been deleted. */
export function updateProfile(
  { stores }: Runtime,
  deviceId: string,
  index: number,
  getProfile: (stored: Profile | null) => Profile | null,
): Promise<void> {
  return stores.profiles.getState().updateProfiles(deviceId, (profiles) => {
    if (!stores.devices.getState().findDevice(deviceId)) return profiles;
    const profile = getProfile(findProfile(profiles, index));
    const otherProfiles = profiles.filter((other) => other.index !== index);
    return profile ? [...otherProfiles, profile] : otherProfiles;
  });
}
