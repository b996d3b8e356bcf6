import { useTranslation } from 'react-i18next';
import type { LessonPlan } from '../../domain/calendar/lessons';
import type { Device } from '../../domain/device';
import { Card, RowCard } from '../common/Card';
import { StepperRow } from '../common/StepperRow';
import { FieldRow } from '../fields/FieldRow';
import { OutputField } from '../fields/OutputField';
import { TimeField } from '../fields/TimeField';
import { WeekdayField } from '../fields/WeekdayField';
import { MinutesRow } from './MinutesRow';

const MAX_LESSON_COUNT = 20;

interface LessonPlanFieldsProps {
  plan: LessonPlan;
  device: Device | undefined;
  onChange: (changes: Partial<LessonPlan>) => void;
}

export function LessonPlanFields({ plan, device, onChange }: LessonPlanFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TimeField
          label={t('lessons.firstStart')}
          valueSec={plan.firstStartSec}
          hasSeconds={false}
          onChange={(firstStartSec) => onChange({ firstStartSec })}
        />
        <WeekdayField value={plan.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
        <FieldRow>
          <OutputField
            device={device}
            value={plan.output}
            onChange={(output) => onChange({ output })}
          />
          <TimeField
            isDuration
            label={t('lessons.ringTime')}
            valueSec={plan.durationSec}
            onChange={(durationSec) => onChange({ durationSec })}
          />
        </FieldRow>
      </Card>
      <RowCard>
        <StepperRow
          title={t('lessons.count')}
          value={plan.lessonCount}
          valueText={String(plan.lessonCount)}
          min={1}
          max={MAX_LESSON_COUNT}
          onChange={(lessonCount) => onChange({ lessonCount })}
        />
        <MinutesRow
          title={t('lessons.lessonLength')}
          value={plan.lessonMin}
          min={5}
          onChange={(lessonMin) => onChange({ lessonMin })}
        />
        <MinutesRow
          title={t('lessons.defaultBreak')}
          value={plan.defaultBreakMin}
          min={0}
          onChange={(defaultBreakMin) => onChange({ defaultBreakMin })}
        />
      </RowCard>
    </>
  );
}
