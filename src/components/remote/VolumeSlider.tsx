import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';

const IS_ANDROID = Platform.OS === 'android';
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VolumeSliderProps {
  /** Null while the level is unknown. */
  level: number | null;
  maxLevel: number;
  isDisabled: boolean;
  onCommit: (level: number) => void;
}

/**
 * The row is the accessible control: the library derives `onSlidingComplete` from touches, so a
 * screen reader's adjustment of the native slider would never be committed.
 */
export function VolumeSlider({ level, maxLevel, isDisabled, onCommit }: VolumeSliderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [draggedLevel, setDraggedLevel] = useState<number | null>(null);
  const shownLevel = draggedLevel ?? level;
  const tintColor = isDisabled || shownLevel === null ? colors.outline : colors.primary;
  const valueText =
    shownLevel === null
      ? t('remote.volume.unknown')
      : t('remote.volume.value', { level: shownLevel, maxLevel });

  function finishDrag(value: number) {
    setDraggedLevel(null);
    onCommit(value);
  }

  function adjustLevel({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextLevel = clamp((level ?? 0) + step, 0, maxLevel);
    if (!isDisabled && nextLevel !== level) onCommit(nextLevel);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('remote.volume.title')}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustLevel}
      style={styles.row}
    >
      <AppText color="onSurfaceVariant">{t('remote.volume.title')}</AppText>
      <View aria-hidden style={styles.track}>
        <Slider
          tapToSeek
          step={1}
          maximumValue={maxLevel}
          value={shownLevel ?? 0}
          disabled={isDisabled}
          thumbTintColor={tintColor}
          minimumTrackTintColor={tintColor}
          // Android applies the tint to a translucent track.
          maximumTrackTintColor={IS_ANDROID ? colors.outline : colors.outlineVariant}
          onSlidingStart={setDraggedLevel}
          // A change reported outside a drag must not start one.
          onValueChange={(value) => setDraggedLevel((current) => (current === null ? null : value))}
          onSlidingComplete={finishDrag}
          style={styles.slider}
        />
      </View>
      <AppText variant="titleSmall" isTabular style={styles.value}>
        {`${shownLevel ?? '–'}/${maxLevel}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1 },
  // The style reaches only a wrapper. In a row, Android's thin SeekBar stretches to its height.
  slider: { height: MIN_TOUCH_SIZE, flexDirection: IS_ANDROID ? 'row' : 'column' },
  value: { minWidth: 48, textAlign: 'right' },
});
