import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACING } from '../../constants/layout';
import type { ColorName } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { getPlatformRole } from './platformRole';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  description?: string | null;
  /** A setting's value, at the end of the title's line. */
  value?: string;
  /** Like `value`, it moves under the title where the row is too narrow. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  /** Further lines under the description. */
  children?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  description,
  value,
  badge,
  leading,
  onPress,
  trailing = onPress && <AppIcon name="chevron-right" />,
  children,
  role = 'button',
  isDisabled = false,
  onLongPress,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="titleSmall" color={isDisabled ? 'onSurfaceVariant' : titleColor}>
            {title}
          </AppText>
          {description ? <AppText color="onSurfaceVariant">{description}</AppText> : null}
          {children}
        </View>
        {value !== undefined && (
          <AppText color="onSurfaceVariant" style={styles.texts}>
            {value}
          </AppText>
        )}
        {badge}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple
      role={getPlatformRole(role)}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexShrink: 1 },
});
