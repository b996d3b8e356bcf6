import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { IconName } from './AppIcon';

interface AppIconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  containerColor?: ColorName;
  isDisabled?: boolean;
}

export function AppIconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'onSurfaceVariant',
  containerColor,
  isDisabled,
}: AppIconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={colors[color]}
      containerColor={containerColor && colors[containerColor]}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
