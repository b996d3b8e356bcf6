import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Device } from '../../domain/device';
import { listNumbers } from '../../domain/firmware';
import type { DeviceQuery } from '../../hooks/useDeviceQuery';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { DropdownField } from '../common/DropdownField';
import { Section } from '../common/Section';
import { CommandButton } from './CommandButton';
import { ControlRow } from './ControlRow';
import { useVolume } from './useVolume';
import { VolumeSlider } from './VolumeSlider';

interface AudioSectionProps {
  device: Device;
  /** The query that reads the volume. */
  query: DeviceQuery<unknown>;
}

export function AudioSection({ device, query }: AudioSectionProps) {
  const { t } = useTranslation();
  const [track, setTrack] = useState(1);
  const { level, saveLevel } = useVolume(device);
  const { trackCount, maxVolume } = device.limits;
  const isOffline = query.status === 'offline';
  const isLevelLoading = level === null && query.status === 'loading';

  return (
    <Section icon="volume-high" title={t('remote.audio')}>
      <Card style={styles.card}>
        <ControlRow>
          {trackCount > 0 && (
            <View style={styles.trackField}>
              <DropdownField
                label={t('remote.track')}
                value={track}
                options={listNumbers(trackCount).map((value) => ({ value, label: String(value) }))}
                onChange={setTrack}
              />
            </View>
          )}
          {trackCount > 0 && <CommandButton device={device} command={{ kind: 'play', track }} />}
          <CommandButton device={device} command={{ kind: 'stop' }} />
        </ControlRow>
        {maxVolume > 0 && (
          <View style={styles.volume}>
            <VolumeSlider
              // Discards a drag that a lost link interrupts.
              key={String(isOffline)}
              level={level}
              maxLevel={maxVolume}
              isDisabled={isOffline || isLevelLoading}
              onCommit={saveLevel}
            />
            {level === null && !isOffline && (
              <AppButton
                icon="refresh"
                label={t(isLevelLoading ? 'remote.volume.reading' : 'remote.volume.read')}
                isBusy={isLevelLoading}
                onPress={query.refreshData}
              />
            )}
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  // Cancels the margin for the floating label, which centres the outline on the buttons.
  trackField: { marginTop: -6 },
  volume: { marginBottom: -SPACING.sm },
});
