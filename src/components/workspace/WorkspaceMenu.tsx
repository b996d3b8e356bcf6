import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import type { RootNavigation } from '../../navigation/types';
import { ActionMenu } from '../common/ActionMenu';

export function WorkspaceMenu({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const params = { deviceId: device.id };
  return (
    <ActionMenu
      title={device.name}
      color="onHeader"
      accessibilityLabel={t('common.moreActions')}
      actions={[
        {
          label: t('commandLog.title'),
          icon: 'history',
          onPress: () => navigation.navigate('CommandLog', params),
        },
      ]}
    />
  );
}
