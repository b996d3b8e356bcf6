import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { generateLessonEvents, type LessonPlan } from '../../domain/calendar/lessons';
import { MONDAY_TO_FRIDAY } from '../../domain/date';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { createDefaultOutputAction } from '../../domain/outputAction';
import { SECONDS_PER_HOUR } from '../../domain/time';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEventChange } from '../../hooks/useEventChange';
import type { CalendarScope, RootNavigation } from '../../navigation/types';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { useCreateDraft } from '../drafts/useCreateDraft';
import { LessonPlanFields } from './LessonPlanFields';
import { LessonPreview } from './LessonPreview';

const DEFAULT_TIMING = {
  firstStartSec: 8 * SECONDS_PER_HOUR,
  lessonMin: 45,
  lessonCount: 8,
  defaultBreakMin: 10,
  breakMinByLesson: {},
  weekdays: MONDAY_TO_FRIDAY,
};

interface LessonGeneratorProps {
  /** Undefined if the lessons start a new draft. */
  draft: CalendarDraft | undefined;
  scope: CalendarScope;
}

export function LessonGenerator({ draft, scope }: LessonGeneratorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const device = useDevice(scope.deviceId ?? draft?.deviceId);
  const createDraft = useCreateDraft(scope);
  const changeEvents = useEventChange();
  const [edits, setEdits] = useState<Partial<LessonPlan> | null>(null);
  const allowLeaving = useDiscardGuard(edits !== null);

  const plan = {
    ...DEFAULT_TIMING,
    ...createDefaultOutputAction(device?.options ?? DEFAULT_OPTIONS),
    ...edits,
  };
  const updatePlan = (changes: Partial<LessonPlan>) => setEdits({ ...edits, ...changes });
  const lessonEvents = generateLessonEvents(plan, (kind, lessonNumber) =>
    t(`lessons.names.${kind}`, { lessonNumber }),
  );

  const [addLessons] = useAsyncAction(async () => {
    if (!lessonEvents) return;
    if (draft) {
      await changeEvents(draft.id, t('lessons.added', { count: lessonEvents.length }), (events) => [
        ...events,
        ...lessonEvents,
      ]);
      allowLeaving();
      navigation.goBack();
    } else {
      const draftParams = await createDraft(t('lessons.draftTitle'), lessonEvents);
      allowLeaving();
      navigation.replace('Draft', draftParams);
    }
  });

  function getDisabledReason() {
    if (!lessonEvents) return t('lessons.pastMidnight');
    return plan.weekdays.length === 0 ? t('fields.weekdaysRequired') : null;
  }
  const disabledReason = getDisabledReason();

  return (
    <Screen
      header={<ScreenHeader exitKind="close" title={t('lessons.title')} />}
      footer={
        <BottomBar hint={disabledReason}>
          <AppButton
            mode="contained"
            label={
              lessonEvents ? t('lessons.add', { count: lessonEvents.length }) : t('lessons.title')
            }
            isDisabled={disabledReason !== null}
            onPress={addLessons}
          />
        </BottomBar>
      }
    >
      <ScrollContent>
        <LessonPlanFields plan={plan} device={device} onChange={updatePlan} />
        <LessonPreview plan={plan} onChange={updatePlan} />
      </ScrollContent>
    </Screen>
  );
}
