import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const ICON_SIZE = 18;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  mode?: 'contained' | 'contained-tonal' | 'outlined' | 'text';
  icon?: IconName;
  /** The colour of the label, for a button that is not filled. */
  color?: ColorName;
  /** For a label that is ambiguous out of context, such as "Edit" on one of several cards. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Built on TouchableRipple, because Paper's Button cuts its label off at one line. */
export function AppButton({
  label,
  onPress,
  mode = 'text',
  icon,
  color = mode === 'contained' ? 'onPrimary' : 'primary',
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: AppButtonProps) {
  const { colors } = useAppTheme();
  const isEnabled = !isDisabled && !isBusy;
  const labelColor = isEnabled ? color : 'onSurfaceDisabled';
  const modeStyles = {
    contained: { backgroundColor: isEnabled ? colors.primary : colors.surfaceDisabled },
    'contained-tonal': {
      backgroundColor: isEnabled ? colors.primaryContainer : colors.surfaceDisabled,
      borderRadius: RADIUS.field,
    },
    outlined: { borderWidth: 1, borderColor: isEnabled ? colors.outline : colors.surfaceDisabled },
    text: { paddingHorizontal: SPACING.sm },
  };

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={!isEnabled}
      onPress={() => onPress()}
      style={[styles.button, modeStyles[mode], style]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator size={ICON_SIZE} color={colors[labelColor]} />}
        {!isBusy && icon && <AppIcon name={icon} size={ICON_SIZE} color={labelColor} />}
        <AppText variant="labelLarge" color={labelColor} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
