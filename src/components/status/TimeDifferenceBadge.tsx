import { useTranslation } from 'react-i18next';
import {
  getTimeDifferenceSec,
  MAX_TIME_DIFFERENCE_SEC,
  TIME_TOLERANCE_SEC,
} from '../../domain/configuration/deviceTime';
import type { StatusReading } from '../../domain/configuration/status';
import { StatusBadge } from '../common/StatusBadge';
import { useStatusFormatters } from './useStatusFormatters';

interface TimeDifferenceBadgeProps {
  reading: StatusReading;
  /** The device can no longer be read, so its time is only extrapolated. */
  isStale: boolean;
}

export function TimeDifferenceBadge({ reading, isStale }: TimeDifferenceBadgeProps) {
  const { t } = useTranslation();
  const { formatInterval } = useStatusFormatters();
  const differenceSec = getTimeDifferenceSec(reading);
  if (differenceSec === null) return null;
  if (isStale) return <StatusBadge tone="neutral" icon="history" label={t('status.estimated')} />;

  const absoluteSec = Math.abs(differenceSec);
  if (absoluteSec <= TIME_TOLERANCE_SEC) {
    return <StatusBadge tone="success" icon="check" label={t('status.difference.none')} />;
  }
  const direction = differenceSec > 0 ? 'ahead' : 'behind';
  const label = t(`status.difference.${direction}`, { interval: formatInterval(absoluteSec) });
  if (absoluteSec <= MAX_TIME_DIFFERENCE_SEC) return <StatusBadge tone="neutral" label={label} />;
  return <StatusBadge tone="warning" icon="alert-outline" label={label} />;
}
