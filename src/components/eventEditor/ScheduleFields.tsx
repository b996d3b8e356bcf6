import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatIsoDate } from '../../domain/date';
import { formatTime, parseTime } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { DateSheet } from '../common/DateSheet';
import { PickerField } from '../common/PickerField';
import { SegmentedControl } from '../common/SegmentedControl';
import { TimeField } from '../fields/TimeField';
import { WeekdayField } from '../fields/WeekdayField';
import type { EventFormValues, ScheduleValues } from './eventFormValues';

function hasDay({ dateMode, weekdays }: ScheduleValues): boolean {
  return dateMode === 'date' || weekdays.length > 0;
}

export function ScheduleFields() {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { field } = useController<EventFormValues, 'schedule'>({
    name: 'schedule',
    rules: { validate: hasDay },
  });
  const schedule = field.value;
  const updateSchedule = (changes: Partial<ScheduleValues>) =>
    field.onChange({ ...schedule, ...changes });

  return (
    <Card>
      <SegmentedControl
        value={schedule.dateMode}
        options={[
          { value: 'weekly', label: t('events.editor.weekly') },
          { value: 'date', label: t('events.editor.dated') },
        ]}
        onChange={(dateMode) => updateSchedule({ dateMode })}
      />
      {schedule.dateMode === 'weekly' ? (
        <WeekdayField
          value={schedule.weekdays}
          onChange={(weekdays) => updateSchedule({ weekdays })}
        />
      ) : (
        <PickerField
          label={t('events.editor.date')}
          valueText={formatFullDate(parseISO(schedule.date))}
          icon="calendar-outline"
          onPress={() => setIsDatePickerOpen(true)}
        />
      )}
      <TimeField
        label={t('events.editor.startTime')}
        valueSec={parseTime(schedule.startTime)}
        onChange={(startSec) => updateSchedule({ startTime: formatTime(startSec) })}
      />
      {isDatePickerOpen && (
        <DateSheet
          title={t('events.editor.date')}
          value={parseISO(schedule.date)}
          onSubmit={(date) => updateSchedule({ date: formatIsoDate(date) })}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </Card>
  );
}
