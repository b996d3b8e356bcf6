import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE, splitSeconds } from '../../domain/time';
import { splitLocalTime } from '../../domain/timeZone/localTime';
import { useFormatters } from '../../hooks/useFormatters';

const TRANSLATED_COUNTERS = [
  'powerFailure',
  'gpsSignalLost',
  'lineOpen',
  'overcurrent',
  'watchdogReset',
] as const;
const MAX_EXACT_INTERVAL_SEC = 10 * SECONDS_PER_MINUTE;

export function useStatusFormatters() {
  const { t } = useTranslation();
  const { formatDuration, formatFullDate } = useFormatters();

  return {
    /** Gives at most two units: "41 d 6 h", "5 h 12 min" or "1 min 30 s". */
    formatInterval(intervalSec: number): string {
      if (intervalSec < MAX_EXACT_INTERVAL_SEC) return formatDuration(intervalSec);
      const roundedSec = Math.round(intervalSec / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
      if (roundedSec < SECONDS_PER_DAY) return formatDuration(roundedSec);
      const { hours } = splitSeconds(roundedSec % SECONDS_PER_DAY);
      return `${Math.floor(roundedSec / SECONDS_PER_DAY)} d ${hours} h`;
    },

    formatLocalTime(localMs: number): string {
      const { date, time } = splitLocalTime(localMs);
      return `${formatFullDate(parseISO(date))}, ${time}`;
    },

    /** A counter that the app does not know is shown as the device spells it. */
    formatCounter(type: string): string {
      const translatedType = TRANSLATED_COUNTERS.find((name) => name === type);
      return translatedType ? t(`status.counters.types.${translatedType}`) : type;
    },
  };
}
