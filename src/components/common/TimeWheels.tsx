import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { splitSeconds, sumTimeParts } from '../../domain/time';
import { useAppTheme } from '../../hooks/useAppTheme';
import { NumberWheel } from './NumberWheel';
import { WHEEL_ITEM_HEIGHT } from './WheelItem';

const WHEELS = [
  { part: 'hours', unit: 'h', max: 23 },
  { part: 'minutes', unit: 'min', max: 59 },
  { part: 'seconds', unit: 's', max: 59 },
] as const;

interface TimeWheelsProps {
  /** Prefixes the accessible name of each wheel. */
  label: string;
  /** A duration, or a time of day as seconds since midnight. */
  valueSec: number;
  hasSeconds?: boolean;
  onChange: (valueSec: number) => void;
}

export function TimeWheels({ label, valueSec, hasSeconds = true, onChange }: TimeWheelsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const parts = splitSeconds(valueSec);
  return (
    <View style={styles.row}>
      <View style={[styles.selection, { backgroundColor: colors.primaryContainer }]} />
      {WHEELS.filter(({ part }) => hasSeconds || part !== 'seconds').map(({ part, unit, max }) => (
        <NumberWheel
          key={part}
          accessibilityLabel={t(`fields.wheels.${part}`, { name: label })}
          unit={unit}
          max={max}
          value={parts[part]}
          onChange={(value) => onChange(sumTimeParts({ ...parts, [part]: value }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: WHEEL_ITEM_HEIGHT,
    borderRadius: RADIUS.field,
  },
});
