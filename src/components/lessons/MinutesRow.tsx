import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperRow } from '../common/StepperRow';
import { TextInputDialog } from '../common/TextInputDialog';

const STEP_MIN = 5;
const MAX_MIN = 240;

interface MinutesRowProps {
  title: string;
  value: number;
  min: number;
  isSecondary?: boolean;
  onChange: (minutes: number) => void;
}

/** Steps by five minutes; any other length is typed. */
export function MinutesRow(props: MinutesRowProps) {
  const { title, value, min, onChange } = props;
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function validateMinutes(text: string) {
    const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= MAX_MIN;
    return isValid ? null : t('lessons.minutesError', { min, max: MAX_MIN });
  }

  return (
    <>
      <StepperRow
        {...props}
        valueText={`${value} min`}
        max={MAX_MIN}
        step={STEP_MIN}
        onValuePress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <TextInputDialog
          title={title}
          label={t('lessons.minutes')}
          confirmLabel={t('common.done')}
          initialValue={String(value)}
          keyboardType="number-pad"
          validateValue={validateMinutes}
          onSubmit={(text) => onChange(Number(text))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
