import { fold } from '@rafta/logic/text';
import { vocabulary } from './text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date known to the year, month or day under each order; null where there is no such date. */
export type DateReadings = Record<DateOrder, string | null>;

export const monthNamed = vocabulary({
  1: 'January, Jan, Ocak, Oca',
  2: 'February, Feb, Şubat, Şub',
  3: 'March, Mar, Mart',
  4: 'April, Apr, Nisan, Nis',
  5: 'May, Mayıs',
  6: 'June, Jun, Haziran, Haz',
  7: 'July, Jul, Temmuz, Tem',
  8: 'August, Aug, Ağustos, Ağu',
  9: 'September, Sep, Sept, Eylül, Eyl',
  10: 'October, Oct, Ekim, Eki',
  11: 'November, Nov, Kasım, Kas',
  12: 'December, Dec, Aralık, Ara',
});

const MAX_DATE_LENGTH = 60;
const TIME_OR_BRACKET = /[T ,]+\d{1,2}:\d\d.*$|^[[']|\]$/g;
const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d{1,2})(?:[-/. ](\d{1,2}))?)?$/;
const RUN_TOGETHER = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{4}|\d\d)$/;
const MONTH_AND_YEAR = /^(\d{1,2})[-/.](\d{4})$/;
/** A spreadsheet's count of days, for the years 1954 to 2064. */
const DAY_NUMBER = /^[2-5]\d{4}([.,]\d+)?$/;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function fullYear(digits = ''): number {
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year < 60 ? 2000 : 1900);
}

/** A month or day of zero is unknown. */
function dateOf(year: number, month = 0, day = 0): string | null {
  if (!(year >= 1900 && year < 2100) || month > 12) return null;
  if (month === 0) return day === 0 ? String(year) : null;
  if (day > 28 && day > new Date(Date.UTC(year, month, 0)).getUTCDate()) return null;
  return `${year}-${twoDigits(month)}${day === 0 ? '' : `-${twoDigits(day)}`}`;
}

/** "5 Mart 2024 Salı", "March 5th, 2024", "5-Mar-24" or "Mart 2024". */
function dateInWords(text: string): string | null {
  const months = (fold(text).match(/[a-z]+/g) ?? []).flatMap((word) => monthNamed(word) ?? []);
  const [first = '', second, third] = text.match(/\d+/g) ?? [];
  if (months.length !== 1 || third) return null;
  const month = Number(months[0]);
  if (first.length === 4) return dateOf(Number(first), month, Number(second ?? 0));
  return second ? dateOf(fullYear(second), month, Number(first)) : null;
}

/** The date that a spreadsheet means by a count of days. */
export function serialToDate(days: number): string {
  const date = new Date(Date.UTC(1899, 11, 30 + Math.floor(days)));
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

function unmistakableDate(text: string): string | null {
  const [, year, month = 0, day = 0] = YEAR_FIRST.exec(text) ?? RUN_TOGETHER.exec(text) ?? [];
  if (year) return dateOf(Number(year), Number(month), Number(day));
  const monthly = MONTH_AND_YEAR.exec(text);
  if (monthly) return dateOf(Number(monthly[2]), Number(monthly[1]));
  return DAY_NUMBER.test(text) ? serialToDate(parseInt(text, 10)) : dateInWords(text);
}

/** Reads the calendar date as it is written: a time and a zone after it move nothing. */
export function readDate(cell: string): DateReadings {
  const text = cell.slice(0, MAX_DATE_LENGTH).replace(TIME_OR_BRACKET, '').trim();
  const parts = YEAR_LAST.exec(text);
  if (!parts) {
    const date = unmistakableDate(text);
    return { dayFirst: date, monthFirst: date };
  }
  const [first, second, year] = [Number(parts[1]), Number(parts[2]), fullYear(parts[3])];
  return { dayFirst: dateOf(year, second, first), monthFirst: dateOf(year, first, second) };
}

const YEAR_LAST_ANYWHERE = /(?:^|[^\d/.:])(\d{1,2})([-/.])(\d{1,2})\2(?:\d{4}|\d\d)(?!\d)/g;

/** The orders that a cell's dates prove: only a day can be above twelve. */
export function ordersProvedBy(cell: string): DateOrder[] {
  if (/^\[?\d{4}/.test(cell)) return [];
  return [...cell.matchAll(YEAR_LAST_ANYWHERE)].flatMap(([, first, , second]) => {
    if (Number(first) > 12 === Number(second) > 12) return [];
    return Number(first) > 12 ? 'dayFirst' : 'monthFirst';
  });
}
