import { useState } from 'react';
import { formatTime, shortenTime } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerField } from '../common/PickerField';
import { TimeSheet } from '../common/TimeSheet';

interface TimeFieldProps {
  label: string;
  valueSec: number;
  hasSeconds?: boolean;
  isDuration?: boolean;
  onChange: (valueSec: number) => void;
}

/** A time of day or a duration, edited on wheels in a sheet. */
export function TimeField(props: TimeFieldProps) {
  const { label, valueSec, hasSeconds = true, isDuration, onChange } = props;
  const { formatDuration } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const timeText = hasSeconds ? formatTime(valueSec) : shortenTime(formatTime(valueSec));
  return (
    <>
      <PickerField
        label={label}
        valueText={isDuration ? formatDuration(valueSec) : timeText}
        icon={isDuration ? 'timer-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeSheet
          title={label}
          initialValueSec={valueSec}
          hasSeconds={hasSeconds}
          isDuration={isDuration}
          onSubmit={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
