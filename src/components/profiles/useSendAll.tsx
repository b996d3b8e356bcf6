import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { findInvalidProfileFields, type Profile } from '../../domain/profiles/profile';
import { hasUnsentEdit } from '../../domain/profiles/syncState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useConnectedAction } from '../../hooks/useConnectedAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Notice } from '../common/Notice';
import { SendProgressSheet, type SendProgressSheetProps } from './SendProgressSheet';
import { useProfileSend } from './useProfileSend';

/** Sends each valid unsent profile of `profiles` in turn. */
export function useSendAll(device: Device, profiles: Profile[]) {
  const { t } = useTranslation();
  const connectionStore = useRuntime().stores.connection;
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useSnackbar();
  const { sendAndResolve, differenceSheet } = useProfileSend(device);
  const [progress, setProgress] = useState<SendProgressSheetProps | null>(null);
  const [failures, setFailures] = useState<(Profile & { message: string })[]>([]);
  const sendableProfiles = profiles.filter(
    (profile) => hasUnsentEdit(profile) && findInvalidProfileFields(profile, device).length === 0,
  );
  const totalCount = sendableProfiles.length;

  async function sendProfiles() {
    const abortController = new AbortController();
    const onCancel = () => abortController.abort();
    let sentCount = 0;
    let isUndoShown = false;
    for (const profile of sendableProfiles) {
      setProgress({ name: profile.name, sentCount, totalCount, onCancel });
      const outcome = await sendAndResolve(profile.index);
      if (outcome.status === 'sent') sentCount += 1;
      if (outcome.status === 'discarded') isUndoShown = true;
      if (outcome.status === 'failed') {
        setFailures((items) => [...items, { ...profile, message: outcome.message }]);
      }
      if (abortController.signal.aborted || !connectionStore.getState().client) break;
    }
    if (sentCount === totalCount) showSuccess(t('profiles.sendAll.done', { count: totalCount }));
    else if (!isUndoShown) showError(t('profiles.sendAll.partial', { sentCount, totalCount }));
  }

  const [sendAll] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('profiles.sendAll.question', { count: totalCount }),
      message: t('profiles.sendAll.consequence', {
        names: sendableProfiles.map(({ name }) => name).join(', '),
      }),
      confirmLabel: t('profiles.sendAll.confirm'),
    });
    if (!isConfirmed) return;
    setFailures([]);
    await sendProfiles().finally(() => setProgress(null));
  });
  const retryAction = useConnectedAction(device, { label: t('common.tryAgain'), onPress: sendAll });

  // A failure no longer applies once its profile has been edited, sent or deleted.
  const failureText = failures
    .filter((failure) =>
      sendableProfiles.some(
        ({ id, updatedAt }) => id === failure.id && updatedAt === failure.updatedAt,
      ),
    )
    .map(({ name, message }) => `${name}: ${message}`)
    .join('\n');

  return {
    sendableCount: totalCount,
    sendAll,
    failureNotice: failureText !== '' && (
      <Notice tone="error" message={failureText} actions={[retryAction]} />
    ),
    sendSheet: differenceSheet ?? (progress && <SendProgressSheet {...progress} />),
  };
}
