import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateDialShift, type DialReading } from '../../domain/configuration/shift';
import { splitLocalTime } from '../../domain/timeZone/localTime';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Notice } from '../common/Notice';
import { TimeWheels } from '../common/TimeWheels';
import { useConfigurationFormatters } from './useConfigurationFormatters';

interface DialSheetProps {
  reading: DialReading;
  storedShiftMin: number;
  onDialTimeChange: (dialTimeSec: number) => void;
  onSubmit: (shiftMin: number) => void;
  onClose: () => void;
}

export function DialSheet(props: DialSheetProps) {
  const { reading, storedShiftMin, onDialTimeChange, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const { formatShift } = useConfigurationFormatters();
  const shiftMin = calculateDialShift(storedShiftMin, reading);

  function submitShift() {
    onClose();
    onSubmit(shiftMin);
  }

  return (
    <BottomSheet
      title={t('configuration.dial.title')}
      subtitle={t('configuration.dial.instruction')}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      primaryAction={{ label: t('configuration.dial.submit'), onPress: submitShift }}
      onDismiss={onClose}
    >
      <TimeWheels
        label={t('configuration.dial.label')}
        valueSec={reading.dialTimeSec}
        hasSeconds={false}
        onChange={onDialTimeChange}
      />
      <View aria-live="polite">
        <AppText variant="titleMedium" isCentered isTabular>
          {t('configuration.dial.result', { shift: formatShift(shiftMin) })}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered isTabular>
          {t('configuration.dial.inputs', {
            time: splitLocalTime(reading.deviceLocalMs).time,
            shift: formatShift(storedShiftMin),
          })}
        </AppText>
      </View>
      <Notice message={t('configuration.catchUp')} />
    </BottomSheet>
  );
}
