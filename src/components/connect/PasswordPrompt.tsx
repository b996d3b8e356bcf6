import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import type { PasswordEntry } from '../../services/storage/passwordStorage';
import { connectDevice, showConnectionPrompt } from '../../stores/actions/connection/connectDevice';
import type { ConnectionTarget, JoinMethod } from '../../stores/connectionStore';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { PasswordInput, RememberPasswordSwitch } from '../fields/CredentialFields';
import { ConnectLayout } from './ConnectLayout';
import { PasswordOffers } from './PasswordOffers';

interface PasswordPromptProps {
  target: ConnectionTarget;
  /** Null if the password is asked for before the first join. */
  failedMethod: JoinMethod | null;
  onOpenWorkspace: () => void;
}

export function PasswordPrompt({ target, failedMethod, onOpenWorkspace }: PasswordPromptProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const form = useForm<PasswordEntry>({
    mode: 'onTouched',
    defaultValues:
      failedMethod?.kind === 'enteredPassword'
        ? failedMethod
        : { password: '', isRemembered: true },
  });
  const canRetrySavedPassword = failedMethod?.kind === 'savedPassword';
  const variant = failedMethod ? 'failed' : 'prompt';
  const title = t(`connect.password.${variant}.title`, { ssid: target.ssid });
  useAnnouncement(title);

  function connectWithPassword(password: string) {
    const isRemembered = form.getValues('isRemembered');
    const method: JoinMethod =
      canRetrySavedPassword && password === ''
        ? failedMethod
        : { kind: 'enteredPassword', password, isRemembered };
    void connectDevice(runtime, target, method);
  }
  const submitForm = form.handleSubmit(({ password }) => connectWithPassword(password));

  return (
    <ConnectLayout
      target={target}
      onOpenOffline={onOpenWorkspace}
      primaryButton={
        <AppButton
          mode="contained"
          label={t(failedMethod ? 'common.tryAgain' : 'connect.connect')}
          onPress={submitForm}
        />
      }
    >
      <StateSummary
        icon={failedMethod ? 'lock-alert-outline' : 'lock-outline'}
        tone={failedMethod ? 'error' : 'primary'}
        title={title}
        message={t(`connect.password.${variant}.message`)}
      />
      <FormProvider {...form}>
        <Card>
          <PasswordInput
            label={t('fields.password')}
            isRequired={failedMethod === null && target.deviceId === null}
            hint={canRetrySavedPassword ? t('connect.password.savedHint') : null}
            onSubmitEditing={submitForm}
          />
          <RememberPasswordSwitch />
        </Card>
      </FormProvider>
      <PasswordOffers excludedDeviceId={target.deviceId} onSelect={connectWithPassword} />
      <AppButton
        label={t('connect.system.instead')}
        onPress={() => showConnectionPrompt(runtime, target, 'systemSettings')}
      />
      {failedMethod && (
        <AppButton label={t('connect.password.forgot.title')} onPress={() => setIsHelpOpen(true)} />
      )}
      {isHelpOpen && (
        <BottomSheet
          title={t('connect.password.forgot.title')}
          secondaryAction={{ label: t('common.close'), onPress: () => setIsHelpOpen(false) }}
          onDismiss={() => setIsHelpOpen(false)}
        >
          <AppText variant="bodyLarge">{t('connect.password.forgot.message')}</AppText>
        </BottomSheet>
      )}
    </ConnectLayout>
  );
}
