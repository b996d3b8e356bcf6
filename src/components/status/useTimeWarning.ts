import { useTranslation } from 'react-i18next';
import {
  getTimeDifferenceSec,
  isZoneDifference,
  MAX_TIME_DIFFERENCE_SEC,
} from '../../domain/configuration/deviceTime';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useStatusFormatters } from './useStatusFormatters';
import { useStatusReading } from './useStatusReading';

function selectAdvice(device: Device, differenceSec: number | null) {
  if (differenceSec !== null && isZoneDifference(differenceSec, MAX_TIME_DIFFERENCE_SEC)) {
    return hasCapability(device, 'timeZone') ? 'checkZone' : 'fixedZone';
  }
  return hasCapability(device, 'timeSet') ? 'setTime' : 'waitForGps';
}

/** Returns null unless the device has no time or is more than a minute off the phone's. */
export function useTimeWarning(device: Device) {
  const { t } = useTranslation();
  const { formatInterval } = useStatusFormatters();
  const reading = useStatusReading(device.id);
  if (!reading) return null;

  const differenceSec = getTimeDifferenceSec(reading);
  const advice = t(`status.advice.${selectAdvice(device, differenceSec)}`);
  if (differenceSec === null) {
    return {
      title: t('status.warning.noTime'),
      consequence: t('status.warning.eventsStopped'),
      advice,
    };
  }
  if (Math.abs(differenceSec) <= MAX_TIME_DIFFERENCE_SEC) return null;

  const direction = differenceSec > 0 ? 'ahead' : 'behind';
  return {
    title: t(`status.warning.${direction}`, { interval: formatInterval(Math.abs(differenceSec)) }),
    consequence: t('status.warning.eventsOffset'),
    advice,
  };
}
