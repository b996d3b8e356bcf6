import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { Device } from '../../domain/device';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { AccessPointSettings } from '../../services/device/commands/accessPoint';
import { changeWifi } from '../../stores/actions/changeWifi';
import type { CredentialValues } from '../fields/CredentialFields';

export type WifiChange = ReturnType<typeof useWifiChange>;

export function useWifiChange(
  device: Device,
  accessPoint: AccessPointSettings,
  onSent: (status: 'sent' | 'unconfirmed') => void,
) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const verifiedPassword = useStore(
    runtime.stores.connection,
    (state) => state.verifiedPassword ?? '',
  );

  const currentSecurity = accessPoint.isSecured ? 'secured' : 'open';
  const [chosenSecurity, setSecurity] = useState<'secured' | 'open'>();
  const security = chosenSecurity ?? currentSecurity;
  const form = useForm<CredentialValues>({
    mode: 'onTouched',
    values: {
      ssid: accessPoint.ssid,
      password: '',
      isRemembered: device.passwordSaved || !accessPoint.isSecured,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const [ssid, password] = useWatch({ control: form.control, name: ['ssid', 'password'] });
  const hasChanges = ssid !== accessPoint.ssid || password !== '' || security !== currentSecurity;
  useDiscardGuard(hasChanges);

  const [sendChange, isSending] = useAsyncAction(async (values: CredentialValues) => {
    if (!client || !hasChanges) return;
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: t(`wifi.confirm.${security}.title`),
      message: t(`wifi.confirm.${security}.message`, { ssid: values.ssid }),
      confirmLabel: t(`wifi.confirm.${security}.action`),
      isDestructive: security === 'open',
    });
    if (!isConfirmed) return;

    const result = await changeWifi(runtime, client, device, {
      ...values,
      password: security === 'open' ? '' : values.password || verifiedPassword,
      currentSsid: accessPoint.ssid,
    });
    if (result.status === 'failed') showError(t(`errors.device.${result.errorKind}`));
    else onSent(result.status);
  });

  return {
    form,
    ssid,
    security,
    setSecurity,
    hasChanges,
    canKeepPassword: verifiedPassword !== '',
    isSending,
    submitForm: form.handleSubmit((values) => sendChange(values)),
  };
}
