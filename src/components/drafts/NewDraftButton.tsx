import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CalendarScope, RootNavigation } from '../../navigation/types';
import { ActionSheet } from '../common/ActionMenu';
import { FloatingButton } from '../common/FloatingButton';
import { useCreateDraft } from './useCreateDraft';

export function NewDraftButton({ scope }: { scope: CalendarScope }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const createDraft = useCreateDraft(scope);
  const [isOpen, setIsOpen] = useState(false);

  const [createEmptyDraft] = useAsyncAction(async () =>
    navigation.navigate('Draft', await createDraft(t('drafts.defaultTitle'), [])),
  );

  return (
    <>
      <FloatingButton label={t('drafts.create.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t('drafts.create.title')}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: t('lessons.title'),
              description: t('drafts.create.lessonsHint'),
              icon: 'school-outline',
              onPress: () => navigation.navigate('Lessons', scope),
            },
            {
              label: t('drafts.create.import'),
              description: t('drafts.create.importHint'),
              icon: 'file-import-outline',
              onPress: () => navigation.navigate('CsvImport', scope),
            },
            {
              label: t('drafts.create.empty'),
              description: t('drafts.create.emptyHint'),
              icon: 'calendar-blank-outline',
              onPress: createEmptyDraft,
            },
          ]}
        />
      )}
    </>
  );
}
