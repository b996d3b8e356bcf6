import {
  type PickerItem,
  type RenderItemContainerProps,
  useScrollContentOffset,
} from '@quidone/react-native-wheel-picker';
import { useMemo } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { padToTwoDigits } from '../../domain/time';
import { AppText } from './AppText';

export const WHEEL_ITEM_HEIGHT = MIN_TOUCH_SIZE;
/** The largest scale at which two digits fit an item. */
export const MAX_WHEEL_FONT_SCALE = 1.7;

// The library's own item fades its neighbours below a readable contrast.
const NEIGHBOUR_OPACITY = 0.62;

export function WheelItem({
  item,
  index,
  listRef,
}: Omit<RenderItemContainerProps<PickerItem<number>>, 'key'>) {
  const scrollOffset = useScrollContentOffset();
  const opacity = useMemo(
    () =>
      scrollOffset.interpolate({
        inputRange: [index - 1, index, index + 1].map((itemIndex) => itemIndex * WHEEL_ITEM_HEIGHT),
        outputRange: [NEIGHBOUR_OPACITY, 1, NEIGHBOUR_OPACITY],
        extrapolate: 'clamp',
      }),
    [index, scrollOffset],
  );

  return (
    <Pressable
      tabIndex={-1}
      onPress={() => listRef.current?.scrollToIndex({ index, animated: true })}
    >
      <Animated.View style={[styles.item, { opacity }]}>
        <AppText
          selectable={false}
          variant="titleLarge"
          isTabular
          maxFontSizeMultiplier={MAX_WHEEL_FONT_SCALE}
        >
          {padToTwoDigits(item.value)}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    height: WHEEL_ITEM_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xs,
  },
});
