import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { CalendarScope, RootNavigation } from '../../navigation/types';
import { useCreateDraft } from '../drafts/useCreateDraft';
import type { CsvPreview } from './useCsvPreview';

/** Returns the action that saves `preview` as a draft named after `fileName`, and opens it. */
export function useImportDraft(preview: CsvPreview, fileName: string, scope: CalendarScope) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const createDraft = useCreateDraft(scope);
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useSnackbar();
  const { events, errorRowCount, edits } = preview;
  const allowLeaving = useDiscardGuard(Object.keys(edits).length > 0);

  return useAsyncAction(async () => {
    const isConfirmed =
      errorRowCount === 0 ||
      (await requestConfirmation({
        title: t('csvImport.partial.title', { count: errorRowCount }),
        message: t('csvImport.partial.message'),
        confirmLabel: t('csvImport.partial.confirm'),
      }));
    if (!isConfirmed) return;

    const title = fileName
      .replace(/\.(csv|tsv|txt)$/i, '')
      .slice(0, MAX_TITLE_LENGTH)
      .trim();
    const draftParams = await createDraft(title || t('drafts.defaultTitle'), events);
    allowLeaving();
    navigation.replace('Draft', draftParams);
    showSuccess(t('csvImport.imported', { count: events.length }));
  });
}
