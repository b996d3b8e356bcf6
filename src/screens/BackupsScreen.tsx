import { useTranslation } from 'react-i18next';
import { BackupList } from '../components/backups/BackupList';
import type { RootScreenProps } from '../navigation/types';

export function BackupsScreen({ navigation, route }: RootScreenProps<'Backups'>) {
  const { t } = useTranslation();
  const { deviceId } = route.params;

  function openRestore(backupId: string) {
    if (deviceId) navigation.navigate('Restore', { deviceId, backupId });
    else {
      navigation.navigate('DevicePicker', {
        destination: { name: 'Restore', params: { backupId } },
      });
    }
  }

  return (
    <BackupList
      title={t(deviceId ? 'backups.pickerTitle' : 'backups.title')}
      onRestore={openRestore}
    />
  );
}
