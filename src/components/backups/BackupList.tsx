import { useTranslation } from 'react-i18next';
import { useBackups } from '../../hooks/useBackups';
import { EmptyState } from '../common/EmptyState';
import { ListContent } from '../common/ListContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { StorageLoadState } from '../common/StorageLoadState';
import { BackupCard } from './BackupCard';
import { ImportBackupButton } from './ImportBackupButton';

interface BackupListProps {
  title: string;
  onRestore: (backupId: string) => void;
}

export function BackupList({ title, onRestore }: BackupListProps) {
  const { t } = useTranslation();
  const { backups, storageLoad } = useBackups();
  return (
    <Screen header={<ScreenHeader title={title} />} floatingButton={<ImportBackupButton />}>
      {backups?.length ? (
        <ListContent
          data={backups}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BackupCard backup={item} onRestore={() => onRestore(item.id)} />
          )}
        />
      ) : (
        <ScrollContent>
          {backups ? (
            <EmptyState
              icon="archive-outline"
              title={t('backups.empty.title')}
              message={t('backups.empty.message')}
            />
          ) : (
            <StorageLoadState {...storageLoad} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
