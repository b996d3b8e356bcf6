import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { findInvalidProfileFields, type Profile } from '../../domain/profiles/profile';
import { useConnectionStatus } from '../../hooks/useConnection';
import { AppButton } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { BottomBar } from '../common/BottomBar';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { DeviceScreenHeader } from '../workspace/DeviceScreenHeader';
import { ProfileForm } from './ProfileForm';
import { ProfileSummary } from './ProfileSummary';
import { useProfileDeletion } from './useProfileDeletion';
import { useProfileEditor } from './useProfileEditor';

interface ProfileEditorProps {
  device: Device;
  index: number;
  /** Null for a new profile. */
  profile: Profile | null;
}

export function ProfileEditor({ device, index, profile }: ProfileEditorProps) {
  const { t } = useTranslation();
  const isConnected = useConnectionStatus(device.id) === 'connected';
  const { form, fields, isSending, differenceSheet, closeEditor, saveLocally, sendToDevice } =
    useProfileEditor(device, index, profile);
  const { requestDeletion, isDeleting } = useProfileDeletion(device, closeEditor);

  function getDisabledReason() {
    if (isDeleting) return t('profiles.deletion.progress');
    // An empty name is reported on submit, so that an untouched form shows no error.
    const invalidField = findInvalidProfileFields(fields, device).find(
      (field) => field !== 'name' || fields.name !== '',
    );
    if (invalidField) return t(`profiles.fixToSend.${invalidField}`);
    return isConnected ? null : t('workspace.connectToSend');
  }
  const disabledReason = getDisabledReason();

  const deleteButton = profile && (
    <AppIconButton
      icon="delete-outline"
      color="onHeader"
      accessibilityLabel={t('profiles.deletion.action')}
      onPress={() => requestDeletion(profile)}
    />
  );

  return (
    <Screen
      header={
        <DeviceScreenHeader
          device={device}
          exitKind="close"
          title={t('profiles.profileName', { index })}
          action={!isSending && deleteButton}
        />
      }
      footer={
        <BottomBar hint={disabledReason}>
          <AppButton
            mode="outlined"
            label={t('profiles.saveLocally')}
            isDisabled={isDeleting}
            onPress={saveLocally}
          />
          <AppButton
            mode="contained"
            label={t('workspace.sendToDevice')}
            isDisabled={disabledReason !== null}
            isBusy={isSending}
            onPress={sendToDevice}
          />
        </BottomBar>
      }
    >
      <ScrollContent>
        <FormProvider {...form}>
          <ProfileForm device={device} />
        </FormProvider>
        <ProfileSummary device={device} fields={fields} />
      </ScrollContent>
      {differenceSheet}
    </Screen>
  );
}
