import { monthsInYear } from 'date-fns/constants';
import { range } from 'es-toolkit/math/range';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ALL_WEEKDAYS } from '../../domain/date';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { DropdownField } from '../common/DropdownField';
import { Section } from '../common/Section';
import { FieldRow } from '../fields/FieldRow';
import { SignedTimeInput } from './SignedTimeInput';
import type { ZoneFormValues } from './zoneFormValues';

interface TransitionDropdownProps {
  kind: 'start' | 'end';
  property: 'weekOfMonth' | 'weekday' | 'month';
  /** The labels of the values 1, 2, 3 and so on. */
  optionLabels: string[];
}

function TransitionDropdown({ kind, property, optionLabels }: TransitionDropdownProps) {
  const { t } = useTranslation();
  const name = `dstRule.${kind}.${property}` as const;
  return (
    <Controller<ZoneFormValues, typeof name>
      name={name}
      rules={{ deps: 'dstRule.end.month' }}
      render={({ field, fieldState }) => (
        <DropdownField
          label={t(`timeZone.custom.${property}`)}
          value={field.value}
          options={optionLabels.map((label, index) => ({ label, value: index + 1 }))}
          error={fieldState.invalid ? t('timeZone.custom.sameDayError') : null}
          onChange={field.onChange}
        />
      )}
    />
  );
}

export function TransitionSection({ kind }: Pick<TransitionDropdownProps, 'kind'>) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const weeks = t('timeZone.custom.weeks').split('|');
  const weekdays = ALL_WEEKDAYS.map((weekday) => formatWeekday(weekday, 'long'));
  const months = range(monthsInYear).map((index) =>
    upperFirst(formatDate(new Date(0, index), 'LLLL')),
  );
  return (
    <Section
      icon={kind === 'start' ? 'weather-sunny' : 'snowflake'}
      title={t(`timeZone.custom.${kind}.title`)}
    >
      <Card>
        <FieldRow>
          <TransitionDropdown kind={kind} property="weekOfMonth" optionLabels={weeks} />
          <TransitionDropdown kind={kind} property="weekday" optionLabels={weekdays} />
        </FieldRow>
        <TransitionDropdown kind={kind} property="month" optionLabels={months} />
        <SignedTimeInput
          name={`dstRule.${kind}.minuteOfDay`}
          label={t(`timeZone.custom.${kind}.time`)}
          hint={t('timeZone.custom.timeHint')}
          errorText={t('timeZone.custom.timeError')}
        />
      </Card>
    </Section>
  );
}
