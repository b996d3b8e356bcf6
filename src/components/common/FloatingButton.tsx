import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { RADIUS } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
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
  const backgroundColor = isTonal ? colors.primaryContainer : colors.primary;
  return (
    <FAB
      icon={icon}
      label={label}
      color={isTonal ? colors.primary : colors.onPrimary}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end', borderRadius: RADIUS.pill } });
