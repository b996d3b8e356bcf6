import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { useDevice } from '../../hooks/useDevice';
import type { CalendarScope, RootNavigation } from '../../navigation/types';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { useExportDraft } from '../drafts/useExportDraft';
import { useUpload } from '../upload/useUpload';
import { DraftHeader } from './DraftHeader';
import { EventList } from './EventList';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { useEventSelection } from './useEventSelection';

interface DraftEditorProps {
  draft: CalendarDraft;
  scope: CalendarScope;
  shouldUpload: boolean;
}

export function DraftEditor({ draft, scope, shouldUpload }: DraftEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const draftId = draft.id;
  const deviceId = scope.deviceId ?? draft.deviceId ?? undefined;
  const device = useDevice(deviceId);
  const exportDraft = useExportDraft(draft);
  const { startUpload, uploadSheet } = useUpload(scope, shouldUpload ? draftId : undefined);
  const { selectedIds, setSelectedIds, toggleSelection } = useEventSelection(draft.events);
  const hasEvents = draft.events.length > 0;

  const openEvent = useCallback(
    (eventId?: string) => navigation.navigate('EventEditor', { draftId, deviceId, eventId }),
    [deviceId, draftId, navigation],
  );
  const openLessons = () => navigation.navigate('Lessons', { ...scope, draftId });

  const selectionProps = selectedIds && { draft, selectedIds, onChange: setSelectedIds };
  const footer = hasEvents && (
    <BottomBar>
      <AppButton
        mode="outlined"
        icon="share-variant-outline"
        label={t('drafts.export')}
        onPress={exportDraft}
      />
      <AppButton
        mode="contained"
        icon="upload"
        label={t('upload.action')}
        onPress={() => startUpload(draftId)}
      />
    </BottomBar>
  );

  return (
    <Screen
      header={
        selectionProps ? (
          <SelectionHeader {...selectionProps} />
        ) : (
          <DraftHeader
            draft={draft}
            scope={scope}
            onSelect={() => setSelectedIds([])}
            onAddLessons={openLessons}
          />
        )
      }
      footer={selectionProps ? <SelectionBar {...selectionProps} device={device} /> : footer}
      floatingButton={
        !selectedIds && (
          <FloatingButton isTonal={hasEvents} label={t('events.add')} onPress={openEvent} />
        )
      }
    >
      {hasEvents ? (
        <EventList
          events={draft.events}
          draftId={draftId}
          device={device}
          selectedIds={selectedIds}
          onOpen={openEvent}
          onToggle={toggleSelection}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="bell-plus-outline"
            title={t('events.empty.title')}
            message={t('events.empty.message')}
          >
            <AppButton icon="school-outline" label={t('lessons.title')} onPress={openLessons} />
          </EmptyState>
        </ScrollContent>
      )}
      {uploadSheet}
    </Screen>
  );
}
