import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHIFT_MIN } from '../../domain/configuration/settings';
import { parseShift } from '../../domain/configuration/shift';
import { StepperRow } from '../common/StepperRow';
import { TextInputDialog } from '../common/TextInputDialog';
import { useConfigurationFormatters } from './useConfigurationFormatters';

interface ShiftRowProps {
  shiftMin: number;
  onChange: (shiftMin: number) => void;
}

export function ShiftRow({ shiftMin, onChange }: ShiftRowProps) {
  const { t } = useTranslation();
  const { formatShift } = useConfigurationFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <StepperRow
        title={t('configuration.shift.title')}
        value={shiftMin}
        valueText={formatShift(shiftMin)}
        min={-MAX_SHIFT_MIN}
        max={MAX_SHIFT_MIN}
        onChange={onChange}
        onValuePress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <TextInputDialog
          title={t('configuration.shift.title')}
          label={t('configuration.shift.label')}
          hint={t('configuration.shift.hint')}
          confirmLabel={t('common.done')}
          initialValue={String(shiftMin)}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          validateValue={(text) =>
            parseShift(text) === null
              ? t('configuration.shift.invalid', { limit: MAX_SHIFT_MIN })
              : null
          }
          onSubmit={(text) => onChange(parseShift(text) ?? shiftMin)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
