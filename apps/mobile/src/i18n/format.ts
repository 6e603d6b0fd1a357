import { HOUR_MS } from '@rafta/logic/dates';
import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/tr';
import relativeTime from 'dayjs/plugin/relativeTime';
import { round } from 'es-toolkit';
import { currentLanguage, i18n, numberFormatOf } from '.';

// Hermes has no Intl.RelativeTimeFormat or Intl.ListFormat.
dayjs.extend(relativeTime);

const localized = (moment: ConfigType): dayjs.Dayjs => dayjs(moment).locale(currentLanguage());

/** "10,000" or "10.000". Inside a string, write `{{count, number}}`. */
export const formatNumber = (value: number): string =>
  numberFormatOf(currentLanguage()).format(value);

/** "0.4 MB" or "2 GB". It rounds up, so that a little never reads as nothing. */
export function formatBytes(bytes: number): string {
  const [unit, size] = bytes >= 2 ** 30 ? ['GB', 2 ** 30] : ['MB', 2 ** 20];
  return `${formatNumber(Math.ceil((bytes * 10) / size) / 10)}\u00a0${unit}`;
}

/** 0.42 as "42%" or "%42". */
export const formatPercent = (fraction: number): string =>
  i18n.t('shell:percent', { value: Math.round(fraction * 100) });

/** "7 January 2027", from an instant or from a calendar date, which no time zone moves. */
export const formatDate = (moment: ConfigType): string => localized(moment).format('D MMMM YYYY');

export const formatDateTime = (moment: ConfigType): string =>
  localized(moment).format('D MMMM YYYY HH:mm');

/** "5 minutes ago", "in 2 days". */
export const formatRelative = (moment: ConfigType, now: number): string =>
  localized(moment).from(now);

/** "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('shell:list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

const CALENDAR_PATTERNS = {
  year: 'YYYY',
  monthOfYear: 'MMMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
  dayOfMonth: 'D\u00a0MMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
};

/** One part of a calendar date, such as its month's name. */
export const formatCalendar = (date: string, part: keyof typeof CALENDAR_PATTERNS): string =>
  localized(date).format(CALENDAR_PATTERNS[part]);

/** "2014", "March 2014" or "3 March 2014": as much as is known. */
export function formatPartialDate(date: string): string {
  if (date.length > 7) return formatDate(date);
  return formatCalendar(date, date.length === 4 ? 'year' : 'monthOfYear');
}

/** "45 min" or "1 h 20 min". */
export function formatTimeSpent(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  if (seconds > 0 && seconds < 60) return i18n.t('common:units.seconds', { value: seconds });
  const parts = [
    hours > 0 && i18n.t('common:units.hours', { value: hours }),
    (minutes > 0 || hours === 0) && i18n.t('common:units.minutes', { value: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** "45 min" or "1.3 h", where there is room for one number. */
export function formatRoughTime(seconds: number): string {
  if (seconds < 3600) return formatTimeSpent(seconds);
  return i18n.t('common:units.hours', { value: round(seconds / 3600, seconds < 360_000 ? 1 : 0) });
}

/** "04:07" or "1:04:07". */
export function formatStopwatch(milliseconds: number): string {
  const hours = Math.floor(milliseconds / HOUR_MS);
  const rest = new Date(milliseconds).toISOString().slice(14, 19);
  return hours > 0 ? `${hours}:${rest}` : rest;
}
