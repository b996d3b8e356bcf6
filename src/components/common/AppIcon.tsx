import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function AppIcon({ name, size = 24, color = 'onSurfaceVariant' }: AppIconProps) {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
