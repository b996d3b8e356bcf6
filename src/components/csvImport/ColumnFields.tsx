import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { CSV_FIELDS, type CsvField } from '../../domain/csv/types';
import { type Device } from '../../domain/device';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { Card } from '../common/Card';
import { DropdownField } from '../common/DropdownField';
import { Section } from '../common/Section';
import { truncateValue } from './truncateValue';
import type { CsvPreview } from './useCsvPreview';

const NO_COLUMN = -1;

interface ColumnFieldsProps {
  preview: CsvPreview;
  device: Device | undefined;
}

export function ColumnFields({ preview, device }: ColumnFieldsProps) {
  const { t } = useTranslation();
  const { getLabel } = useOutputs(device);
  const { formatWeekdays, formatAction, formatDuration } = useFormatters();
  const { columns, mapping, defaults, usesDefaultWeekdays, applyEdits } = preview;
  const options = [
    { value: NO_COLUMN, label: t('csvImport.noColumn') },
    ...columns.map(({ label, sampleValue }, index) => ({
      value: index,
      label: compact([label, sampleValue]).map(truncateValue).join(' · '),
    })),
  ];
  const setColumn = (field: CsvField, index: number) =>
    applyEdits({ mapping: { ...mapping, [field]: index === NO_COLUMN ? undefined : index } });

  function formatDefault(field: CsvField): string | undefined {
    const values: Partial<Record<CsvField, string>> = {
      name: defaults.name,
      weekdays: usesDefaultWeekdays ? formatWeekdays(defaults.weekdays) : undefined,
      action: formatAction(defaults.action),
      output: getLabel(defaults.output),
      duration: formatDuration(defaults.durationSec),
    };
    const value = values[field];
    return value ? t('csvImport.defaultValue', { value }) : undefined;
  }

  return (
    <Section icon="table-column" title={t('csvImport.columnsTitle')}>
      <Card>
        {CSV_FIELDS.map((field) => (
          <DropdownField
            key={field}
            label={t(`csvImport.fields.${field}`)}
            value={mapping[field] ?? NO_COLUMN}
            valueText={mapping[field] === undefined ? formatDefault(field) : undefined}
            options={options}
            hint={field === 'end' ? t('csvImport.endHint') : null}
            error={
              field === 'start' && mapping.start === undefined ? t('csvImport.startRequired') : null
            }
            onChange={(index) => setColumn(field, index)}
          />
        ))}
      </Card>
    </Section>
  );
}
