import { useTranslation } from 'react-i18next';
import type { ClockSettings } from '../../domain/configuration/settings';
import { NO_BREAK_SPACE } from '../../locales/formatters';
import { useTimeZoneFormatters } from '../timeZone/useTimeZoneFormatters';

const TRANSLATED_MECHANISMS = [
  'none',
  'minutePulse',
  'halfMinutePulse',
  'secondPulse',
  'motor',
] as const;

function formatShift(shiftMin: number): string {
  const sign = shiftMin > 0 ? '+' : '−';
  return `${shiftMin === 0 ? '' : sign}${Math.abs(shiftMin)}${NO_BREAK_SPACE}min`;
}

export function useConfigurationFormatters() {
  const { t } = useTranslation();

  /** A mechanism that the app does not know is shown as the device spells it. */
  function formatMechanism(mechanism: string): string {
    const translatedMechanism = TRANSLATED_MECHANISMS.find((name) => name === mechanism);
    return translatedMechanism ? t(`configuration.mechanisms.${translatedMechanism}`) : mechanism;
  }

  return {
    ...useTimeZoneFormatters(),
    formatMechanism,
    formatShift,
    /** Gives "Minute pulse, +5 min". */
    formatClockSettings: ({ mechanism, shiftMin }: ClockSettings) =>
      `${formatMechanism(mechanism)}, ${formatShift(shiftMin)}`,
  };
}
