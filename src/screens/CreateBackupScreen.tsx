import { CreateBackupForm } from '../components/backups/CreateBackupForm';
import { useDevice } from '../hooks/useDevice';
import type { RootScreenProps } from '../navigation/types';

export function CreateBackupScreen({ route }: RootScreenProps<'CreateBackup'>) {
  const device = useDevice(route.params.deviceId);
  return device && <CreateBackupForm device={device} />;
}
