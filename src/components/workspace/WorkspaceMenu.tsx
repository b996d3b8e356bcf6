import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import type { RootNavigation } from '../../navigation/types';
import { ActionMenu } from '../common/ActionMenu';

export function WorkspaceMenu({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isOffline = useDeviceClient(device.id) === null;
  const params = { deviceId: device.id };
  return (
    <ActionMenu
      title={device.name}
      color="onHeader"
      accessibilityLabel={t('common.moreActions')}
      actions={[
        {
          label: t('backups.create.title'),
          description: t(isOffline ? 'workspace.needsConnection' : 'backups.create.hint'),
          icon: 'archive-outline',
          isDisabled: isOffline,
          onPress: () => navigation.navigate('CreateBackup', params),
        },
        {
          label: t('restore.title'),
          description: t(isOffline ? 'workspace.needsConnection' : 'restore.hint'),
          icon: 'backup-restore',
          isDisabled: isOffline,
          onPress: () => navigation.navigate('Backups', params),
        },
        {
          label: t('commandLog.title'),
          icon: 'history',
          onPress: () => navigation.navigate('CommandLog', params),
        },
      ]}
    />
  );
}
