import { StyleSheet, View } from 'react-native';
import type { EventFields } from '../../domain/calendar/event';
import type { Device } from '../../domain/device';
import { useOutputs } from '../../hooks/useOutputs';
import { AppText } from '../common/AppText';

/** The start time beside a bar in the colour of the output, for a ListRow's `leading`. */
export function EventTime({ event, device }: { event: EventFields; device: Device | undefined }) {
  const { getColor } = useOutputs(device);
  const [hours, minutes, seconds] = event.startTime.split(':');
  return (
    <>
      <View style={styles.time}>
        <AppText variant="titleLarge" isTabular>{`${hours}:${minutes}`}</AppText>
        {seconds !== '00' && (
          <AppText
            variant="labelMedium"
            color="onSurfaceVariant"
            isTabular
          >{`:${seconds}`}</AppText>
        )}
      </View>
      <View style={[styles.outputBar, { backgroundColor: getColor(event.output) }]} />
    </>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
  outputBar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: 2 },
});
