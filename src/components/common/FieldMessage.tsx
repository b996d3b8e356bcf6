import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no error. */
  hint?: string | null;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText variant="bodySmall" color={error ? 'error' : 'onSurfaceVariant'} style={styles.text}>
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
