import { useIsFocused } from '@react-navigation/native';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_HOST, isValidHost } from '../../domain/credentials';
import { getExpectedSsid } from '../../domain/device';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import type { ConnectDestination } from '../../navigation/types';
import { createNetworkTarget } from '../../stores/actions/connection/connectDevice';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';
import {
  type CredentialValues,
  PasswordInput,
  RememberPasswordSwitch,
  SsidInput,
} from '../fields/CredentialFields';
import { PasswordOffers } from './PasswordOffers';

export function ManualConnectForm({ destination }: { destination?: ConnectDestination }) {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { startConnection, openPrompt } = useConnectNavigation(destination);
  const form = useForm<CredentialValues & { host: string }>({
    mode: 'onTouched',
    defaultValues: { ssid: '', password: '', isRemembered: true, host: DEFAULT_HOST },
  });

  // A successful connection removes this screen from under the Connect screen, with no question.
  const isFocused = useIsFocused();
  useDiscardGuard(form.formState.isDirty && isFocused);

  function createTarget() {
    const { ssid, host } = form.getValues();
    const [device, ...others] = stores.devices
      .getState()
      .devices.filter((saved) => getExpectedSsid(saved) === ssid);
    const deviceId = device && others.length === 0 && ssid !== '' ? device.id : null;
    return { ...createNetworkTarget(ssid), host: host.trim(), deviceId };
  }

  function connectWithPassword(password: string) {
    const isRemembered = form.getValues('isRemembered');
    startConnection(createTarget(), { kind: 'enteredPassword', password, isRemembered });
  }

  const submitForm = form.handleSubmit(({ password }) => connectWithPassword(password));

  async function submitOfferedPassword(password: string) {
    if (await form.trigger(['ssid', 'host'], { shouldFocus: true })) connectWithPassword(password);
  }

  async function joinInSettings() {
    if (await form.trigger('host')) openPrompt(createTarget(), 'systemSettings');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('connect.manual.title')} />}
      footer={
        <BottomBar>
          <AppButton mode="contained" label={t('connect.connect')} onPress={submitForm} />
        </BottomBar>
      }
    >
      <ScrollContent>
        <FormProvider {...form}>
          <Card>
            <SsidInput onSubmitEditing={() => form.setFocus('password')} />
            <PasswordInput
              label={t('fields.password')}
              isRequired={false}
              hint={t('connect.manual.passwordHint')}
              onSubmitEditing={submitForm}
            />
            <RememberPasswordSwitch />
          </Card>
        </FormProvider>
        <PasswordOffers excludedDeviceId={null} onSelect={submitOfferedPassword} />
        <Card>
          <Controller
            control={form.control}
            name="host"
            rules={{
              validate: (host) => isValidHost(host.trim()) || t('connect.manual.hostError'),
            }}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={t('connect.manual.host')}
                value={field.value}
                error={fieldState.error?.message}
                hint={t('connect.manual.hostHint')}
                autoCapitalize="none"
                keyboardType="numbers-and-punctuation"
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                onSubmitEditing={() => submitForm()}
              />
            )}
          />
        </Card>
        {services.wifiService.supportsScan && (
          <Notice message={t('connect.manual.permissionHint')} />
        )}
        <AppButton label={t('connect.system.instead')} onPress={joinInSettings} />
      </ScrollContent>
    </Screen>
  );
}
