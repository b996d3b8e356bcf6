import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <TouchableRipple
            key={value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surface }]}>
              <AppText
                variant="labelLarge"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs, borderRadius: RADIUS.card },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.field },
});
