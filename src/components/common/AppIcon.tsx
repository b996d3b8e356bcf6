import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { ICONS } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

export type IconName = keyof typeof ICONS;

const ICONS_BY_NAME = new Map(Object.entries(ICONS));

interface SvgIconProps {
  name: string;
  size: number;
  color?: string;
}

/** Paper also draws its icons through this, and types their names as plain strings. */
export function renderSvgIcon({ name, size, color }: SvgIconProps) {
  const icon = ICONS_BY_NAME.get(name);
  if (!icon) throw new RangeError(`ICONS has no entry for the name "${name}"`);
  const xml = `<svg viewBox="0 0 24 24">${icon.body}</svg>`;
  return (
    <SvgXml
      aria-hidden
      pointerEvents="none"
      xml={xml}
      width={size}
      height={size}
      color={color}
      style={styles.icon}
    />
  );
}

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function AppIcon({ name, size = 24, color = 'onSurfaceVariant' }: AppIconProps) {
  return renderSvgIcon({ name, size, color: useAppTheme().colors[color] });
}

const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
