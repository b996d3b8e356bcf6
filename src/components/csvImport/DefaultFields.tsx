import { useTranslation } from 'react-i18next';
import type { CsvDefaults } from '../../domain/csv/types';
import type { Device } from '../../domain/device';
import { getNameError } from '../../domain/name';
import { findNonAsciiCharacter } from '../../domain/text';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { ActionField } from '../fields/ActionField';
import { FieldRow } from '../fields/FieldRow';
import { OutputField } from '../fields/OutputField';
import { TimeField } from '../fields/TimeField';
import { WeekdayField } from '../fields/WeekdayField';
import type { CsvPreview } from './useCsvPreview';

interface DefaultFieldsProps {
  preview: CsvPreview;
  device: Device | undefined;
}

/** Edits the value of each field that has no column. */
export function DefaultFields({ preview, device }: DefaultFieldsProps) {
  const { t } = useTranslation();
  const { mapping, defaults, usesDefaultWeekdays, edits, applyEdits } = preview;
  const usesDefaultAction = [mapping.action, mapping.output, mapping.duration].includes(undefined);
  if (mapping.name !== undefined && !usesDefaultWeekdays && !usesDefaultAction) return null;

  const nameError = getNameError(defaults.name.trim());
  const character = findNonAsciiCharacter(defaults.name);
  const setDefaults = (changes: Partial<CsvDefaults>) =>
    applyEdits({ defaults: { ...edits.defaults, ...changes } });

  return (
    <Section icon="tune-variant" title={t('csvImport.defaultsTitle')}>
      <Card>
        {mapping.name === undefined && (
          <TextField
            label={t('fields.name')}
            value={defaults.name}
            error={nameError && t(`fields.nameErrors.${nameError}`, { character })}
            onChangeText={(name) => setDefaults({ name })}
          />
        )}
        {usesDefaultWeekdays && (
          <WeekdayField
            value={defaults.weekdays}
            onChange={(weekdays) => setDefaults({ weekdays })}
          />
        )}
        {usesDefaultAction && (
          <FieldRow>
            {mapping.action === undefined && (
              <ActionField
                device={device}
                value={defaults.action}
                onChange={(action) => setDefaults({ action })}
              />
            )}
            {mapping.output === undefined && (
              <OutputField
                device={device}
                value={defaults.output}
                onChange={(output) => setDefaults({ output })}
              />
            )}
            {mapping.duration === undefined && (
              <TimeField
                isDuration
                label={t('fields.duration')}
                valueSec={defaults.durationSec}
                onChange={(durationSec) => setDefaults({ durationSec })}
              />
            )}
          </FieldRow>
        )}
      </Card>
    </Section>
  );
}
