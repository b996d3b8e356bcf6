import { xor } from 'es-toolkit/array/xor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { ALL_WEEKDAYS } from '../../domain/date';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { FieldMessage } from '../common/FieldMessage';

const CHIP_INSET = 3;

interface WeekdayFieldProps {
  value: number[];
  /** Receives the weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ value, onChange }: WeekdayFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatWeekday } = useFormatters();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View>
      <View style={styles.row}>
        {ALL_WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <TouchableRipple
              key={weekday}
              borderless
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(value, [weekday]).sort())}
              style={styles.touchTarget}
            >
              <View
                style={[styles.chip, isSelected ? selectedStyle : { borderColor: colors.outline }]}
              >
                <AppText variant="labelLarge" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
                  {formatWeekday(weekday, 'narrow')}
                </AppText>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
      <FieldMessage error={value.length === 0 ? t('fields.weekdaysRequired') : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets seven touch targets fit one line of a card on a 390 dp screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -(CHIP_INSET + 2) },
  touchTarget: { padding: CHIP_INSET, borderRadius: RADIUS.pill },
  chip: {
    minWidth: MIN_TOUCH_SIZE - 2 * CHIP_INSET,
    minHeight: MIN_TOUCH_SIZE - 2 * CHIP_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
