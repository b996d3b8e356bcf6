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
  const backupCount = useStore(stores.backups, (state) => state.backupCount);
  return (
    <RowCard>
      <ListRow
        title={t('drafts.title')}
        description={draftCount > 0 ? t('drafts.count', { count: draftCount }) : t('drafts.hint')}
        leading={<IconBadge icon="calendar-edit" />}
        onPress={() => navigation.navigate('Drafts')}
      />
      <ListRow
        title={t('backups.title')}
        description={
          backupCount > 0 ? t('backups.count', { count: backupCount }) : t('backups.hint')
        }
        leading={<IconBadge icon="archive-outline" />}
        onPress={() => navigation.navigate('Backups', {})}
      />
    </RowCard>
  );
}
