import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps) {
  const backgroundColor = useAppTheme().colors[`${tone}Container`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <AppIcon name={icon} size={14} color={tone} />}
      <AppText variant="labelMedium" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});
