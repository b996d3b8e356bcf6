import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps) {
  const backgroundColor = useAppTheme().colors[`${tone}Container`];
  return (
    <View
      style={[styles.circle, { width: size, height: size, borderRadius: size, backgroundColor }]}
    >
      <AppIcon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

/** A number in a tinted circle. */
export function NumberBadge({ value }: { value: number }) {
  const backgroundColor = useAppTheme().colors.primaryContainer;
  return (
    <View style={[styles.circle, styles.number, { backgroundColor }]}>
      <AppText variant="titleSmall" color="primary">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  number: { minWidth: 36, minHeight: 36, borderRadius: 36 },
});
