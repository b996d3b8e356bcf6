import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function to call after a
 * save, which lets the next navigation through.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
