import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useRuntime } from '../../hooks/useRuntime';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function AppSnackbar() {
  const { message, messageCount, dismissMessage } = useStore(useRuntime().stores.snackbar);
  if (!message) return null;

  const { tone, text, action } = message;
  const isError = tone === 'error';
  return (
    <Snackbar
      key={messageCount}
      visible
      duration={Infinity}
      action={action && { ...action, contentStyle: styles.action }}
      onDismiss={() => dismissMessage(message)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <View style={styles.row}>
        <AppIcon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'inverseError' : 'inverseSuccess'}
        />
        <AppText color="inverseOnSurface" style={styles.text}>
          {text}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Screen positions the snackbar and already clears the safe area.
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { margin: 0, borderRadius: RADIUS.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE },
});
