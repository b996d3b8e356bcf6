import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { enUS } from 'date-fns/locale/en-US';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { TFunction } from 'i18next';
import type { DateRule, EventFields } from '../domain/calendar/event';
import { shortenTime, splitSeconds } from '../domain/time';

/** Keeps a number and its unit on one line. */
export const NO_BREAK_SPACE = '\u00A0';

const TRANSLATED_ACTIONS = ['ring', 'pulse', 'on', 'off', 'toggle'] as const;
const MIN_WEEKDAY_RANGE_LENGTH = 3;
const DAYS_PER_WEEK = 7;

export function createFormatters(t: TFunction, language: string) {
  const locale = language === 'pl' ? pl : enUS;

  /** `pattern` is a date-fns format string. */
  const formatDate = (date: Date, pattern: string) => format(date, pattern, { locale });

  function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
    if (width === 'long') return upperFirst(formatDate(setISODay(new Date(0), weekday), 'EEEE'));
    return t(`formats.weekdays.${width}`).split(' ')[weekday - 1] ?? '';
  }

  function formatWeekdays(weekdays: number[]): string {
    if (weekdays.length === DAYS_PER_WEEK) return t('formats.everyDay');
    const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'));
    const isRange =
      weekdays.length >= MIN_WEEKDAY_RANGE_LENGTH &&
      Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
    return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  }

  const formatFullDate = (date: Date) =>
    `${formatWeekday(getISODay(date), 'short')}, ${formatDate(date, 'd MMM yyyy')}`;

  const formatDateRule = (rule: DateRule) =>
    rule.dateMode === 'date' ? formatFullDate(parseISO(rule.date)) : formatWeekdays(rule.weekdays);

  return {
    formatDate,
    formatFullDate,
    formatWeekday,
    formatWeekdays,
    formatDateRule,

    formatEventStart: (event: EventFields) =>
      `${formatDateRule(event)}, ${shortenTime(event.startTime)}`,

    /** Gives "today", "tomorrow", "3 days ago" or a date, for use inside a sentence. */
    formatRelativeDay(date: Date, now: Date): string {
      const dayCount = differenceInCalendarDays(now, date);
      if (dayCount === 0) return t('formats.today');
      if (dayCount === -1) return t('formats.tomorrow');
      if (dayCount === 1) return t('formats.yesterday');
      if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
        return t('formats.daysAgo', { count: dayCount });
      }
      return formatDate(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
    },

    /** The unit symbols are the same in both languages. */
    formatDuration(durationSec: number): string {
      const { hours, minutes, seconds } = splitSeconds(durationSec);
      const parts = [
        hours && `${hours}${NO_BREAK_SPACE}h`,
        minutes && `${minutes}${NO_BREAK_SPACE}min`,
        seconds && `${seconds}${NO_BREAK_SPACE}s`,
      ];
      return parts.filter(Boolean).join(' ') || '0 s';
    },

    /** An action that the app does not know is shown as the device spells it. */
    formatAction(action: string): string {
      const translatedAction = TRANSLATED_ACTIONS.find((name) => name === action);
      return translatedAction ? t(`formats.actions.${translatedAction}`) : action;
    },
  };
}
