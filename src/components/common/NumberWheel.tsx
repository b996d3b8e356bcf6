import WheelPicker, {
  type PickerItem,
  type RenderItemContainerProps,
  withVirtualized,
} from '@quidone/react-native-wheel-picker';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { useMemo, useState } from 'react';
import { type AccessibilityActionEvent, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { MAX_WHEEL_FONT_SCALE, WHEEL_ITEM_HEIGHT, WheelItem } from './WheelItem';

const WHEEL_WIDTH = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The plain picker is blank at a non-zero initial value.
const VirtualizedWheelPicker = withVirtualized(WheelPicker);

interface NumberWheelProps {
  accessibilityLabel: string;
  unit: string;
  value: number;
  max: number;
  /** Called while the wheel still turns, so that Save never stores an earlier number. */
  onChange: (value: number) => void;
}

function renderItemContainer({ key, ...itemProps }: RenderItemContainerProps<PickerItem<number>>) {
  return <WheelItem key={key} {...itemProps} />;
}

export function NumberWheel({ accessibilityLabel, unit, value, max, onChange }: NumberWheelProps) {
  const items = useMemo(() => range(max + 1).map((itemValue) => ({ value: itemValue })), [max]);
  // The picker gets only settled values: any other would interrupt a fling.
  const [settledValue, setSettledValue] = useState(value);
  const [visibleValue, setVisibleValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const [mountCount, setMountCount] = useState(0);

  // A value from outside remounts the picker. Scrolling to it would report each number on the way.
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== visibleValue) {
      setSettledValue(value);
      setVisibleValue(value);
      setMountCount(mountCount + 1);
    }
  }

  function reportValue({ item }: { item: PickerItem<number> }) {
    setVisibleValue(item.value);
    onChange(item.value);
  }

  function settleValue({ item }: { item: PickerItem<number> }) {
    setSettledValue(item.value);
    onChange(item.value);
  }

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
          key={mountCount}
          data={items}
          value={settledValue}
          width={WHEEL_WIDTH}
          itemHeight={WHEEL_ITEM_HEIGHT}
          visibleItemCount={3}
          renderItemContainer={renderItemContainer}
          renderOverlay={null}
          onValueChanging={reportValue}
          onValueChanged={settleValue}
        />
      </ScrollView>
      <AppText
        variant="labelMedium"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_WHEEL_FONT_SCALE}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  picker: { flexGrow: 0, flexShrink: 0, width: WHEEL_WIDTH, marginLeft: -SPACING.xl },
});
