import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { SignalRings } from './SignalRings';

interface StateSummaryProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  hasSignalRings?: boolean;
  children?: ReactNode;
}

/** A large icon above a centred title and message. */
export function StateSummary(props: StateSummaryProps) {
  const { icon, title, message, tone, hasSignalRings, children } = props;
  const { isShort } = useWindowClass();
  return (
    <View style={styles.summary}>
      {hasSignalRings ? (
        <SignalRings icon={icon} size={isShort ? 104 : 168} />
      ) : (
        <IconBadge icon={icon} tone={tone} size={isShort ? 64 : 88} />
      )}
      <AppText role="heading" variant="headlineSmall" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

/** A StateSummary in the middle of the free space. */
export function EmptyState(props: StateSummaryProps) {
  return (
    <View style={styles.emptyState}>
      <StateSummary {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  title: { marginTop: SPACING.sm, maxWidth: '100%' },
  message: { maxWidth: 340 },
});
