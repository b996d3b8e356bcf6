import { ProfileList } from '../components/profiles/ProfileList';
import type { Device } from '../domain/device';

export function ProfilesScreen({ device }: { device: Device }) {
  return <ProfileList device={device} />;
}
