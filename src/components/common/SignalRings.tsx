import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';

const RINGS = [
  { scale: 1, opacity: 0.1 },
  { scale: 0.77, opacity: 0.16 },
  { scale: 0.53, opacity: 1 },
];

export function SignalRings({ icon, size }: { icon: IconName; size: number }) {
  const { colors } = useAppTheme();
  const circleStyle = { borderRadius: size, backgroundColor: colors.primary };
  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      {RINGS.map(({ scale, opacity }) => (
        <View
          key={scale}
          style={[StyleSheet.absoluteFill, circleStyle, { opacity, transform: [{ scale }] }]}
        />
      ))}
      <AppIcon name={icon} size={Math.round(size / 4)} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({ rings: { alignItems: 'center', justifyContent: 'center' } });
