import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { matchesSsidPrefix } from '../../domain/accessPoint';
import type { Device } from '../../domain/device';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { AccessPointSettings } from '../../services/device/commands/accessPoint';
import { changeWifi } from '../../stores/actions/changeWifi';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { DisabledReason } from '../common/DisabledReason';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import {
  type CredentialValues,
  PasswordInput,
  RememberPasswordSwitch,
  SsidInput,
} from '../fields/CredentialFields';

interface WifiChangeFormProps {
  device: Device;
  accessPoint: AccessPointSettings;
  onSent: (status: 'sent' | 'unconfirmed') => void;
}

export function WifiChangeForm({ device, accessPoint, onSent }: WifiChangeFormProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const { ssidPrefixes } = useStore(runtime.stores.settings, (state) => state.settings);
  const verifiedPassword = useStore(
    runtime.stores.connection,
    (state) => state.verifiedPassword ?? '',
  );

  const currentSecurity = accessPoint.isSecured ? 'secured' : 'open';
  const [security, setSecurity] = useState<'secured' | 'open'>(currentSecurity);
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
  const submitForm = form.handleSubmit((values) => sendChange(values));

  const prefixes = ssidPrefixes.join(t('devices.prefixSeparator'));
  const isHiddenFromScan = ssid !== '' && !matchesSsidPrefix(ssid, ssidPrefixes);
  return (
    <FormProvider {...form}>
      <Card>
        <SsidInput
          hint={isHiddenFromScan ? t('wifi.prefixHint', { prefixes }) : null}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <SegmentedControl
          value={security}
          options={[
            { value: 'secured', label: t('wifi.secured') },
            { value: 'open', label: t('wifi.open') },
          ]}
          onChange={setSecurity}
        />
        {security === 'secured' && (
          <>
            <PasswordInput
              label={t('wifi.newPassword')}
              isRequired={verifiedPassword === ''}
              hint={t(
                verifiedPassword === '' ? 'wifi.requiredPasswordHint' : 'wifi.keepPasswordHint',
              )}
              onSubmitEditing={submitForm}
            />
            <RememberPasswordSwitch />
          </>
        )}
        <Notice tone="warning" message={t('wifi.linkWarning')} />
        <AppButton
          mode="contained"
          label={t('workspace.sendToDevice')}
          isDisabled={!client || !hasChanges}
          isBusy={isSending}
          onPress={submitForm}
        />
        {(!client || !hasChanges) && (
          <DisabledReason text={t(client ? 'wifi.noChanges' : 'workspace.connectToSend')} />
        )}
      </Card>
    </FormProvider>
  );
}
