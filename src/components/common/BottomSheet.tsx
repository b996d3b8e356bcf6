import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Shown above the title. */
  icon?: ReactNode;
  primaryAction?: AppButtonProps | null;
  secondaryAction?: AppButtonProps | null;
  /** Null for a sheet that only its own buttons close. */
  onDismiss: (() => void) | null;
  /** Rendered in a portal, so it cannot use the navigation hooks. */
  children?: ReactNode;
}

/** Open while it is mounted and its screen is focused. */
export function BottomSheet(props: BottomSheetProps) {
  const { title, subtitle, icon, primaryAction, secondaryAction, onDismiss, children } = props;
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? title : null);
  if (!isFocused) return null;

  return (
    <AppModal placement="bottom" onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {icon}
        <View style={styles.titles}>
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          {subtitle ? <AppText color="onSurfaceVariant">{subtitle}</AppText> : null}
        </View>
        {children}
      </ScrollView>
      {(primaryAction ?? secondaryAction) && (
        <View style={styles.footer}>
          <ButtonRow>
            {secondaryAction && <AppButton mode="outlined" {...secondaryAction} />}
            {primaryAction && <AppButton mode="contained" {...primaryAction} />}
          </ButtonRow>
        </View>
      )}
    </AppModal>
  );
}

/** Lets list rows, which have their own padding, reach the edges of a sheet. */
export function SheetRows({ children }: { children: ReactNode }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xl, gap: SPACING.md },
  titles: { gap: SPACING.xs },
  rows: { marginHorizontal: -SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, paddingTop: SPACING.xs },
});
