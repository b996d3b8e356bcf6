import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootNavigation } from '../../navigation/types';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

export function LocalDataLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { stores } = useRuntime();
  const draftCount = useStore(stores.drafts, (state) => state.draftCount);
  return (
    <RowCard>
      <ListRow
        title={t('drafts.title')}
        description={draftCount > 0 ? t('drafts.count', { count: draftCount }) : t('drafts.hint')}
        leading={<IconBadge icon="calendar-edit" />}
        onPress={() => navigation.navigate('Drafts')}
      />
    </RowCard>
  );
}
