import type { ReactNode } from 'react';
import { type AccessibilityProps, Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

interface PickerFieldProps
  extends FieldMessageProps, Pick<AccessibilityProps, 'role' | 'aria-expanded'> {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
  /** Laid out over the field, for a popup that positions itself by measuring it. */
  anchor?: ReactNode;
}

/** Looks like a TextField, and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { label, valueText, icon, error, hint, anchor, onPress, ...accessibilityProps } = props;
  const { colors } = useAppTheme();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <View style={styles.field}>
        {anchor}
        <TouchableRipple
          borderless
          role="button"
          aria-label={label}
          aria-valuetext={valueText}
          {...accessibilityProps}
          onPress={openPicker}
          style={[styles.outline, { borderColor: error ? colors.error : colors.outline }]}
        >
          <View style={styles.row}>
            <AppText variant="bodyLarge" isTabular style={styles.value}>
              {valueText}
            </AppText>
            <AppIcon name={icon} />
          </View>
        </TouchableRipple>
        <AppText
          aria-hidden
          numberOfLines={1}
          color={error ? 'error' : 'onSurfaceVariant'}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </AppText>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 6 },
  outline: { borderWidth: 1, borderRadius: RADIUS.field },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg - 1,
  },
  value: { flex: 1 },
  label: {
    position: 'absolute',
    left: SPACING.md,
    maxWidth: '85%',
    paddingHorizontal: SPACING.xs,
    fontSize: 12,
    lineHeight: 16,
    transform: [{ translateY: '-50%' }],
    pointerEvents: 'none',
  },
});
