import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { clamp, range } from 'es-toolkit/math';
import { useMemo } from 'react';
import { type AccessibilityActionEvent, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { padToTwoDigits } from '../../domain/time';
import { AppText } from './AppText';

export const WHEEL_ITEM_HEIGHT = 48;

const WHEEL_WIDTH = 56;
// The largest scale at which two digits fit an item.
const MAX_FONT_SCALE = 1.7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The plain picker is blank at a non-zero initial value.
const VirtualizedWheelPicker = withVirtualized(WheelPicker);

interface NumberWheelProps {
  accessibilityLabel: string;
  unit: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

function renderItem({ item }: { item: { value: number } }) {
  return (
    <View style={styles.item}>
      <AppText variant="titleLarge" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {padToTwoDigits(item.value)}
      </AppText>
    </View>
  );
}

export function NumberWheel({ accessibilityLabel, unit, value, max, onChange }: NumberWheelProps) {
  const items = useMemo(() => range(max + 1).map((itemValue) => ({ value: itemValue })), [max]);

  function adjustValue({ nativeEvent }: AccessibilityActionEvent) {
    onChange(clamp(value + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, max));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={styles.wheel}
    >
      {/* React Native allows a vertical list inside a vertical form only below a horizontal one. */}
      <ScrollView aria-hidden horizontal scrollEnabled={false} style={styles.picker}>
        <VirtualizedWheelPicker
          data={items}
          value={value}
          width={WHEEL_WIDTH}
          itemHeight={WHEEL_ITEM_HEIGHT}
          visibleItemCount={3}
          enableScrollByTapOnItem
          renderItem={renderItem}
          renderOverlay={null}
          onValueChanged={({ item }) => onChange(item.value)}
        />
      </ScrollView>
      <AppText
        variant="labelMedium"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  picker: { flexGrow: 0, flexShrink: 0, width: WHEEL_WIDTH, marginLeft: -SPACING.xl },
  item: {
    height: WHEEL_ITEM_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xs,
  },
});
