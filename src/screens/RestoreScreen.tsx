import { RestoreFlow } from '../components/restore/RestoreFlow';
import { useBackups } from '../hooks/useBackups';
import { useDevice } from '../hooks/useDevice';
import type { RootScreenProps } from '../navigation/types';

export function RestoreScreen({ navigation, route }: RootScreenProps<'Restore'>) {
  const { deviceId, backupId } = route.params;
  const device = useDevice(deviceId);
  const backup = useBackups().backups?.find(({ id }) => id === backupId);
  if (!device || !backup) return null;
  return (
    <RestoreFlow
      backup={backup}
      device={device}
      onDone={() => navigation.popTo('Workspace', { deviceId })}
    />
  );
}
