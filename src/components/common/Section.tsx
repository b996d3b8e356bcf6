import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  action?: AppButtonProps | null;
}

export function SectionTitle({ title, icon, action }: SectionTitleProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {icon && <AppIcon name={icon} size={20} color="onSurface" />}
        <AppText role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </AppText>
      </View>
      {action && <AppButton {...action} style={styles.action} />}
    </View>
  );
}

export function Section({ children, ...titleProps }: SectionTitleProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The title row is as tall as a touch target, which already gives it space above.
  section: { marginTop: -SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  titleRow: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
  action: { marginRight: -SPACING.sm },
  content: { gap: SPACING.md },
});
