import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftLimitError, MAX_DRAFT_EVENT_COUNT } from '../domain/calendar/draft';
import { DeviceError } from '../services/device/DeviceError';
import { StorageError } from '../services/storage/StorageError';
import { useRuntime } from './useRuntime';

export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof DeviceError) return t(`errors.device.${error.kind}`);
  if (error instanceof StorageError) return t(`errors.storage.${error.kind}`);
  if (error instanceof DraftLimitError) {
    return t('errors.draftLimit', { limit: MAX_DRAFT_EVENT_COUNT });
  }
  return t('errors.unexpected');
}

export function useSnackbar() {
  const { t } = useTranslation();
  const { showMessage } = useRuntime().stores.snackbar.getState();

  return useMemo(() => {
    const showError = (text: string) => showMessage({ tone: 'error', text });
    const reportError = (error: unknown) => showError(describeError(error, t));
    return {
      showSuccess: (text: string) => showMessage({ tone: 'success', text }),
      showError,
      /** Shows a caught error in the user's words. */
      reportError,
      showUndo: (text: string, undoChange: () => Promise<unknown>) =>
        showMessage({
          tone: 'success',
          text,
          action: { label: t('common.undo'), onPress: () => void undoChange().catch(reportError) },
        }),
    };
  }, [showMessage, t]);
}
