import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceLocalMs } from '../../domain/configuration/deviceTime';
import type { DialReading } from '../../domain/configuration/shift';
import { parseTime } from '../../domain/time';
import { splitLocalTime } from '../../domain/timeZone/localTime';
import { useRuntime } from '../../hooks/useRuntime';
import { ListRow } from '../common/ListRow';
import { useStatusReading } from '../status/useStatusReading';
import { DialSheet } from './DialSheet';

interface DialRowProps {
  deviceId: string;
  /** The hands follow the device's shift, never an unsaved one. */
  storedShiftMin: number;
  onChange: (shiftMin: number) => void;
}

export function DialRow({ deviceId, storedShiftMin, onChange }: DialRowProps) {
  const { t } = useTranslation();
  const { getCurrentTime } = useRuntime().services;
  const status = useStatusReading(deviceId);
  const [dialReading, setDialReading] = useState<DialReading | null>(null);
  const hasTime = Boolean(status?.deviceTime);

  // The hands keep moving, so each entry is paired with the controller's time at that moment.
  function recordDialTime(dialTimeSec?: number) {
    const deviceLocalMs = status ? getDeviceLocalMs(status, getCurrentTime()) : null;
    if (deviceLocalMs === null) return;
    setDialReading({
      deviceLocalMs,
      dialTimeSec: dialTimeSec ?? parseTime(splitLocalTime(deviceLocalMs).time),
    });
  }

  return (
    <>
      <ListRow
        title={t('configuration.dial.title')}
        description={t(hasTime ? 'configuration.dial.description' : 'configuration.dial.needsTime')}
        isDisabled={!hasTime}
        onPress={recordDialTime}
      />
      {dialReading && (
        <DialSheet
          reading={dialReading}
          storedShiftMin={storedShiftMin}
          onDialTimeChange={recordDialTime}
          onSubmit={onChange}
          onClose={() => setDialReading(null)}
        />
      )}
    </>
  );
}
