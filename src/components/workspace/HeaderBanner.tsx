import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { AppButton, type AppButtonProps } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';

interface HeaderBannerProps {
  tone: Tone;
  icon: ReactNode;
  message: string;
  action: AppButtonProps;
  onDismiss?: () => void;
}

/** A full-width message directly under a header. */
export function HeaderBanner({ tone, icon, message, action, onDismiss }: HeaderBannerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hasLargeText } = useWindowClass();
  const button = <AppButton color={tone} {...action} />;
  return (
    <View style={{ backgroundColor: colors[`${tone}Container`] }}>
      <View style={[styles.row, onDismiss && styles.dismissibleRow]}>
        {icon}
        <AppText variant="bodySmall" style={styles.message}>
          {message}
        </AppText>
        {!hasLargeText && button}
        {onDismiss && (
          <AppIconButton
            icon="close"
            color={tone}
            accessibilityLabel={`${t('common.dismiss')}: ${message}`}
            onPress={onDismiss}
          />
        )}
      </View>
      {hasLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  // Aligns the close button with the header's menu button.
  dismissibleRow: { paddingRight: SPACING.xs },
  message: { flex: 1, minWidth: 0, paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
});
