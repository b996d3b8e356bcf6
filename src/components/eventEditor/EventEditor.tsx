import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../domain/calendar/draft';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEventChange } from '../../hooks/useEventChange';
import { useRuntime } from '../../hooks/useRuntime';
import type { EventInput } from '../../stores/draftStore';
import { AppButton } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { BottomBar } from '../common/BottomBar';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { NameField } from '../fields/NameField';
import { DurationSection } from '../fields/OutputActionFields';
import { EventActionSection } from './EventActionSection';
import { convertToEvent, createFormValues, type EventFormValues } from './eventFormValues';
import { ScheduleFields } from './ScheduleFields';

interface EventEditorProps {
  draftId: string;
  /** Undefined for a new event. */
  event: CalendarEvent | undefined;
  device: Device | undefined;
}

export function EventEditor({ draftId, event, device }: EventEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeEvents = useEventChange();
  const { getCurrentTime } = useRuntime().services;
  const form = useForm<EventFormValues>({
    defaultValues: createFormValues(event, device?.options ?? DEFAULT_OPTIONS, getCurrentTime()),
  });
  const { isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const [applyChange] = useAsyncAction(
    async (message: string, getEvents: (events: CalendarEvent[]) => EventInput[]) => {
      await changeEvents(draftId, message, getEvents);
      allowLeaving();
      navigation.goBack();
    },
  );
  const addEvent = form.handleSubmit((values) =>
    applyChange(t('events.editor.added'), (events) => [...events, convertToEvent(values)]),
  );
  const updateEvent = form.handleSubmit((values) =>
    applyChange(t('events.editor.saved'), (events) =>
      events.map((stored) =>
        stored.id === event?.id ? { ...convertToEvent(values), id: stored.id } : stored,
      ),
    ),
  );
  const deleteEvent = () =>
    applyChange(t('events.editor.deleted'), (events) =>
      events.filter(({ id }) => id !== event?.id),
    );

  return (
    <Screen
      header={
        <ScreenHeader
          exitKind="close"
          title={t(event ? 'events.editor.editTitle' : 'events.editor.newTitle')}
          action={
            event && (
              <AppIconButton
                icon="delete-outline"
                color="onHeader"
                accessibilityLabel={t('common.delete')}
                onPress={deleteEvent}
              />
            )
          }
        />
      }
      footer={
        <BottomBar>
          <AppButton
            mode="contained"
            label={t('common.save')}
            onPress={event ? updateEvent : addEvent}
          />
        </BottomBar>
      }
    >
      <ScrollContent>
        <FormProvider {...form}>
          <Card>
            <NameField />
          </Card>
          <Section icon="calendar-clock" title={t('events.editor.when')}>
            <ScheduleFields />
          </Section>
          <EventActionSection device={device} />
          <DurationSection device={device} />
        </FormProvider>
        {event && (
          <AppButton
            icon="content-copy"
            label={t(isDirty ? 'events.editor.saveCopy' : 'common.duplicate')}
            onPress={addEvent}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
