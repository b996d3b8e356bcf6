import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { IconName } from './AppIcon';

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

export function AppButton({
  label,
  onPress,
  mode = 'text',
  icon,
  color,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: AppButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Button
      compact
      mode={mode}
      icon={icon}
      textColor={color && colors[color]}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled || isBusy}
      loading={isBusy}
      onPress={() => onPress()}
      style={[styles.button, mode === 'contained-tonal' && styles.tonalButton, style]}
      contentStyle={[
        styles.content,
        mode !== 'text' && styles.paddedContent,
        mode === 'outlined' && styles.outlinedContent,
      ]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  tonalButton: { borderRadius: RADIUS.field },
  content: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  paddedContent: { paddingHorizontal: SPACING.xs },
  // The border makes up the rest of the height.
  outlinedContent: { minHeight: MIN_TOUCH_SIZE - 2 },
});
