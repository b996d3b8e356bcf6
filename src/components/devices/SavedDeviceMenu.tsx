import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceName } from '../../hooks/useDevice';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RootNavigation } from '../../navigation/types';
import { deleteDevice } from '../../stores/actions/deleteDevice';
import { forgetPassword } from '../../stores/actions/forgetPasswords';
import { ActionMenu } from '../common/ActionMenu';
import { RenameDialog } from '../common/RenameDialog';

export function SavedDeviceMenu({ device }: { device: Device }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useSnackbar();
  const name = useDeviceName(device);
  const [isRenaming, setIsRenaming] = useState(false);

  const [confirmForget] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('devices.forget.title', { name }),
      message: t('devices.forget.warning'),
      confirmLabel: t('devices.forget.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await forgetPassword(runtime, device);
    showSuccess(t('devices.forget.done'));
  });

  const [confirmDelete] = useAsyncAction(async () => {
    const passwordWarning = device.passwordSaved ? `\n\n${t('devices.forget.warning')}` : '';
    const isConfirmed = await requestConfirmation({
      title: t('devices.delete.title', { name }),
      message: t('devices.delete.message') + passwordWarning,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDevice(runtime, device);
    showSuccess(t('devices.delete.done', { name }));
  });

  return (
    <>
      <ActionMenu
        title={name}
        accessibilityLabel={t('common.actionsFor', { name })}
        actions={[
          {
            label: t('devices.openOffline'),
            icon: 'wifi-off',
            onPress: () => navigation.navigate('Workspace', { deviceId: device.id }),
          },
          { label: t('common.rename'), icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          {
            label: t('devices.forget.action'),
            icon: 'key-remove',
            isHidden: !device.passwordSaved,
            onPress: confirmForget,
          },
          {
            label: t('common.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
      {isRenaming && (
        <RenameDialog
          name={device.name}
          onRename={(newName) =>
            runtime.stores.devices.getState().updateDevice(device.id, { name: newName })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
