import type { AppLanguage } from '@rafta/types';
import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/tr';
import relativeTime from 'dayjs/plugin/relativeTime';
import { currentLanguage, i18n } from '.';

// Hermes has no Intl.RelativeTimeFormat or Intl.ListFormat.
dayjs.extend(relativeTime);

const NUMBERS: Record<AppLanguage, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en'),
  tr: new Intl.NumberFormat('tr'),
};

const localized = (moment: ConfigType): dayjs.Dayjs => dayjs(moment).locale(currentLanguage());

/** "10,000" or "10.000". Inside a string, write `{{count, number}}`. */
export const formatNumber = (value: number): string => NUMBERS[currentLanguage()].format(value);

/** 0.42 as "42%" or "%42". */
export const formatPercent = (fraction: number): string =>
  i18n.t('shell:percent', { value: Math.round(fraction * 100) });

/** "7 January 2027", from an instant or from a calendar date, which no time zone moves. */
export const formatDate = (moment: ConfigType): string => localized(moment).format('D MMMM YYYY');

export const formatDateTime = (moment: ConfigType): string =>
  localized(moment).format('D MMMM YYYY HH:mm');

/** "5 minutes ago", "in 2 days". */
export const formatRelative = (moment: ConfigType): string => localized(moment).fromNow();

/** "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('shell:list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}
