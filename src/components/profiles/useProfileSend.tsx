import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import type { ProfileFields } from '../../domain/profiles/profile';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { discardEdit, restoreEdit } from '../../stores/actions/profiles/localEdits';
import { sendProfile } from '../../stores/actions/profiles/syncProfile';
import { describeFailure } from './describeFailure';
import {
  type DifferenceChoice,
  DifferenceSheet,
  type DifferenceSheetProps,
} from './DifferenceSheet';

type SendOutcome =
  { status: 'sent' | 'discarded' | 'skipped' } | { status: 'failed'; message: string };

/** Sends a stored profile, and lets the user resolve a conflict or a mismatch in `differenceSheet`. */
export function useProfileSend(device: Device) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { showUndo } = useSnackbar();
  const [sheetProps, setSheetProps] = useState<DifferenceSheetProps | null>(null);

  async function sendAndResolve(
    index: number,
    acceptedConflict?: ProfileFields,
  ): Promise<SendOutcome> {
    // Read on each attempt, because the user can reconnect while the sheet is open.
    const { client, deviceId } = runtime.stores.connection.getState();
    if (!client || deviceId !== device.id) {
      return { status: 'failed', message: t('errors.device.notSent') };
    }
    const result = await sendProfile(runtime, client, { device, index, acceptedConflict });
    if (result.status === 'verified') return { status: 'sent' };

    const profile = await runtime.stores.profiles.getState().readProfile(device.id, index);
    if (!('actual' in result) || !profile || !navigation.isFocused()) {
      return { status: 'failed', message: describeFailure(result, t) };
    }

    const choice = await new Promise<DifferenceChoice>((onChoose) =>
      setSheetProps({ ...result, device, expected: profile, onChoose }),
    );
    setSheetProps(null);
    if (choice === 'close') return { status: 'skipped' };
    if (choice === 'send') return sendAndResolve(index, result.actual ?? undefined);
    await discardEdit(runtime, profile, result.actual);
    showUndo(t('profiles.discarded'), () => restoreEdit(runtime, profile));
    return { status: 'discarded' };
  }

  return { sendAndResolve, differenceSheet: sheetProps && <DifferenceSheet {...sheetProps} /> };
}
