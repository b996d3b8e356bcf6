import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { getProfileFields, type Profile } from '../../domain/profiles/profile';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { saveProfile } from '../../stores/actions/profiles/localEdits';
import { convertToProfile, createFormValues, type ProfileFormValues } from './profileFormValues';
import { useProfileSend } from './useProfileSend';

/** Reads `profile` only once, so that a refresh never replaces what the user has typed. */
export function useProfileEditor(device: Device, index: number, profile: Profile | null) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { showSuccess, showError } = useSnackbar();
  const { sendAndResolve, differenceSheet } = useProfileSend(device);
  const [initialFields, setInitialFields] = useState(profile && getProfileFields(profile));
  const form = useForm({ defaultValues: createFormValues(profile, device, index) });
  const fields = useWatch({
    control: form.control,
    compute: (values) => convertToProfile(values, index),
  });
  const savedFields = convertToProfile(createFormValues(initialFields, device, index), index);
  const allowLeaving = useDiscardGuard(!isEqual(fields, savedFields));

  function closeEditor() {
    // The user may have left while a request was in flight.
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  }

  async function storeValues(values: ProfileFormValues) {
    const editedFields = convertToProfile(values, index);
    await saveProfile(runtime, device.id, { fields: editedFields, initialFields });
    setInitialFields(editedFields);
  }

  const [saveValues] = useAsyncAction(async (values: ProfileFormValues) => {
    await storeValues(values);
    showSuccess(t('profiles.saved'));
    closeEditor();
  });

  const [sendValues, isSending] = useAsyncAction(async (values: ProfileFormValues) => {
    await storeValues(values);
    const outcome = await sendAndResolve(index);
    if (outcome.status === 'failed') return showError(outcome.message);
    if (outcome.status === 'sent') showSuccess(t('profiles.sent'));
    const wasEditedDuringSend = !isEqual(form.getValues(), values);
    if (outcome.status !== 'skipped' && !wasEditedDuringSend) closeEditor();
  });

  return {
    form,
    fields,
    isSending,
    differenceSheet,
    closeEditor,
    saveLocally: form.handleSubmit((values) => saveValues(values)),
    sendToDevice: form.handleSubmit((values) => sendValues(values)),
  };
}
