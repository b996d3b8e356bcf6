import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import type { Profile, ProfileFields } from '../../domain/profiles/profile';
import { isLocalOnly } from '../../domain/profiles/syncState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceClient } from '../../hooks/useConnection';
import { useOutputs } from '../../hooks/useOutputs';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { discardEdit, restoreEdit } from '../../stores/actions/profiles/localEdits';
import { deleteProfile } from '../../stores/actions/profiles/syncProfile';
import { describeFailure } from './describeFailure';

/** A local profile is deleted at once, with Undo. One that the device may hold is confirmed first. */
export function useProfileDeletion(device: Device, onDeleted: () => void) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const requestConfirmation = useConfirmation();
  const { formatOutputAction } = useOutputs(device);
  const { showSuccess, showError, showUndo } = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteFromDevice(profile: Profile, conflict?: ProfileFields): Promise<void> {
    if (!client) return showError(t('profiles.deletion.offline'));
    const { index, name } = profile;
    const isConfirmed = await requestConfirmation({
      title: t('profiles.deletion.question', { index }),
      message: conflict
        ? t('profiles.deletion.conflict', {
            name: conflict.name,
            details: formatOutputAction(conflict),
          })
        : t('profiles.deletion.consequence', { name }),
      confirmLabel: t(conflict ? 'profiles.deletion.confirmConflict' : 'common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    const result = await deleteProfile(runtime, client, {
      device,
      index,
      acceptedConflict: conflict,
    }).finally(() => setIsDeleting(false));
    if (result.status === 'conflict') return deleteFromDevice(profile, result.actual);
    if (result.status === 'mismatch') return showError(t('profiles.deletion.mismatch'));
    if (result.status !== 'verified') return showError(describeFailure(result, t));
    showSuccess(t('profiles.deletion.done'));
    onDeleted();
  }

  const [requestDeletion] = useAsyncAction(async (profile: Profile) => {
    if (!isLocalOnly(profile)) return deleteFromDevice(profile);
    await discardEdit(runtime, profile, profile.conflict);
    showUndo(t('profiles.deletion.done'), () => restoreEdit(runtime, profile));
    onDeleted();
  });

  return { requestDeletion, isDeleting };
}
