import { compact } from 'es-toolkit/array/compact';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Device } from '../../domain/device';
import { Notice } from '../common/Notice';
import { useSetTimeAction } from './useSetTimeAction';
import { useTimeWarning } from './useTimeWarning';

export function CalendarTimeWarning({ device }: { device: Device }) {
  const warning = useTimeWarning(device);
  const setTimeAction = useSetTimeAction(device);
  if (!warning) return null;
  return (
    <View style={styles.warning}>
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title={warning.title}
        message={`${warning.consequence} ${warning.advice}`}
        actions={compact([setTimeAction])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ warning: { marginBottom: SPACING.md } });
