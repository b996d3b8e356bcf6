import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array/orderBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import type { Device } from '../../domain/device';
import { useDrafts } from '../../hooks/useDrafts';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState } from '../common/EmptyState';
import { ListContent } from '../common/ListContent';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionTitle } from '../common/Section';
import { StorageLoadState } from '../common/StorageLoadState';
import type { DeviceSlots } from '../slots/useSlots';
import { useUpload } from '../upload/useUpload';
import { DraftCard } from './DraftCard';
import { NewDraftButton } from './NewDraftButton';

interface DraftListProps {
  header?: ReactNode;
  /** Absent outside a workspace. */
  workspace?: DeviceSlots & { device: Device; slot: number | undefined };
  /** Shown above the drafts. */
  children?: ReactNode;
}

export function DraftList({ header, workspace, children }: DraftListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { drafts, storageLoad } = useDrafts();
  const scope = { deviceId: workspace?.device.id, slot: workspace?.slot };
  const { startUpload, uploadSheet } = useUpload(scope);

  const isOwnDraft = (draft: CalendarDraft) => draft.deviceId === scope.deviceId;
  const getSlotEvents = (draft: CalendarDraft) =>
    isOwnDraft(draft) && draft.targetSlot
      ? workspace?.eventsBySlot.get(draft.targetSlot)
      : undefined;

  return (
    <Screen header={header} floatingButton={<NewDraftButton scope={scope} />}>
      {drafts?.length ? (
        <ListContent
          query={workspace?.query}
          data={orderBy(drafts, [isOwnDraft, 'updatedAt'], ['desc', 'desc'])}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            workspace && (
              <>
                {children}
                <SectionTitle title={t('drafts.sectionTitle', { total: drafts.length })} />
              </>
            )
          }
          renderItem={({ item: draft }) => (
            <DraftCard
              draft={draft}
              slotEvents={getSlotEvents(draft)}
              onEdit={() => navigation.navigate('Draft', { ...scope, draftId: draft.id })}
              onUpload={() => startUpload(draft.id)}
            />
          )}
        />
      ) : (
        <ScrollContent query={workspace?.query}>
          {children}
          {!drafts && <StorageLoadState {...storageLoad} />}
          {drafts && (
            <EmptyState
              icon="calendar-edit"
              title={t('drafts.empty.title')}
              message={t('drafts.empty.message')}
            />
          )}
        </ScrollContent>
      )}
      {uploadSheet}
    </Screen>
  );
}
