import { minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { DstRule, DstTransition, TimeZoneSettings } from '../../domain/configuration/settings';
import { SECONDS_PER_MINUTE } from '../../domain/time';
import { formatOffset, formatSignedTime } from '../../domain/timeZone/signedTime';
import { findTimeZone } from '../../domain/timeZone/zones';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLanguage } from '../../locales/i18n';

export function useTimeZoneFormatters() {
  const { t, i18n } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();

  /** Gives "02:00", or "02:00 the next day" for hour 26. */
  function formatTransitionTime(minuteOfDay: number): string {
    const dayOffset = Math.floor(minuteOfDay / minutesInDay);
    const time = formatSignedTime(minuteOfDay - dayOffset * minutesInDay);
    if (dayOffset === 0) return time;
    const direction = dayOffset > 0 ? 'later' : 'earlier';
    return t(`timeZone.rule.${direction}`, { time, count: Math.abs(dayOffset) });
  }

  function formatTransition({ month, weekOfMonth, weekday, minuteOfDay }: DstTransition): string {
    const ordinal = t('timeZone.rule.ordinals').split('|')[weekOfMonth - 1];
    return t('timeZone.rule.transition', {
      day: t('timeZone.rule.weekdays', { ordinal }).split('|')[weekday - 1],
      month: formatDate(new Date(0, month - 1), 'MMMM'),
      time: formatTransitionTime(minuteOfDay),
    });
  }

  function formatDstRule({ offsetMin, start, end }: DstRule): string {
    return t('timeZone.rule.summary', {
      offset: formatDuration(offsetMin * SECONDS_PER_MINUTE),
      start: formatTransition(start),
      end: formatTransition(end),
    });
  }

  /** Gives "Warsaw, UTC+01:00". A zone outside the table is shown as the device spells it. */
  function formatZone({ tz, standardOffsetMin }: TimeZoneSettings): string {
    const name = findTimeZone(tz)?.cityNames[selectLanguage(i18n.language)] ?? tz;
    return `${name || t('timeZone.custom.name')}, UTC${formatOffset(standardOffsetMin)}`;
  }

  /** Gives the zone and its daylight saving rule, so that any two settings read differently. */
  function formatZoneSettings(settings: TimeZoneSettings): string {
    const { dstRule } = settings;
    const summary = formatZoneSummary(settings);
    return dstRule
      ? `${summary} ${t('timeZone.rule.labelled', { rule: formatDstRule(dstRule) })}`
      : summary;
  }

  /** Like formatZoneSettings, without the rule. */
  function formatZoneSummary(settings: TimeZoneSettings): string {
    const zone = formatZone(settings);
    return t(settings.dstEnabled ? 'timeZone.withDst' : 'timeZone.withoutDst', { zone });
  }

  return { formatDstRule, formatZone, formatZoneSettings, formatZoneSummary };
}
