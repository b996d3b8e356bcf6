import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { FieldMessage } from './FieldMessage';
import { TimeWheels } from './TimeWheels';

interface TimeSheetProps {
  title: string;
  initialValueSec: number;
  hasSeconds?: boolean;
  /** A duration must be at least one second; a time of day may be midnight. */
  isDuration?: boolean;
  onSubmit: (valueSec: number) => void;
  onClose: () => void;
}

export function TimeSheet(props: TimeSheetProps) {
  const { title, initialValueSec, hasSeconds, isDuration = false, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const [valueSec, setValueSec] = useState(initialValueSec);
  const isInvalid = isDuration && valueSec === 0;

  function submitValue() {
    onClose();
    onSubmit(valueSec);
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onClose}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      primaryAction={{ label: t('common.done'), isDisabled: isInvalid, onPress: submitValue }}
    >
      <TimeWheels
        label={title}
        valueSec={valueSec}
        hasSeconds={hasSeconds}
        onChange={setValueSec}
      />
      <FieldMessage error={isInvalid ? t('fields.invalid.durationSec') : null} />
    </BottomSheet>
  );
}
