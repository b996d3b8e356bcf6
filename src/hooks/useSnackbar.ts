import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../locales/errorMessages';
import { useRuntime } from './useRuntime';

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
