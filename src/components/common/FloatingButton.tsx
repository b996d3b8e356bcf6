import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { RADIUS } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { IconName } from './AppIcon';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** For a screen whose one filled button is in the footer. */
  isTonal?: boolean;
}

export function FloatingButton({ label, onPress, icon = 'plus', isTonal }: FloatingButtonProps) {
  const { colors } = useAppTheme();
  const { isShort, hasLargeText } = useWindowClass();
  // With its label the button would cover too much of a small screen. A plus needs no label.
  const isLabelHidden = icon === 'plus' && (isShort || hasLargeText);
  const backgroundColor = isTonal ? colors.primaryContainer : colors.primary;
  return (
    <FAB
      icon={icon}
      label={isLabelHidden ? '' : label}
      accessibilityLabel={label}
      color={isTonal ? colors.primary : colors.onPrimary}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end', borderRadius: RADIUS.pill } });
