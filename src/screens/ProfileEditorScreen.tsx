import { ProfileEditor } from '../components/profiles/ProfileEditor';
import { findProfile } from '../domain/profiles/profile';
import { useDevice } from '../hooks/useDevice';
import { useStoredProfiles } from '../hooks/useProfiles';
import type { RootScreenProps } from '../navigation/types';

export function ProfileEditorScreen({ route }: RootScreenProps<'ProfileEditor'>) {
  const { deviceId, index } = route.params;
  const device = useDevice(deviceId);
  const { profiles } = useStoredProfiles(deviceId);
  if (!device || !profiles) return null;
  return <ProfileEditor device={device} index={index} profile={findProfile(profiles, index)} />;
}
