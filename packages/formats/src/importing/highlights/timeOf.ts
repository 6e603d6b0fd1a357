import { fold } from '@rafta/logic/text';

/** How each month's name starts, in the languages of Kindle and in Turkish. */
const MONTHS = [
  'jan|ene|gen|oca|янв',
  'fe[bv]|sub|фев',
  'mar|maa|мар',
  'a[bpv]r|nis|апр',
  'ma[giy]|mei|ма[ия]',
  'jun|juin|giu|haz|июн',
  'jul|juil|lug|tem|июл',
  'aug|ag[ou]|aou|авг',
  'se[pt]|eyl|сен',
  'o[cktu]t|eki|окт',
  'nov|kas|ноя',
  'de[cz]|dic|ara|дек',
].map((starts) => new RegExp(`^(?:${starts})`));

const EPOCH_SECONDS = /^\d{9,10}$/;
const WITH_ZONE = /^(\d{4}-\d\d-\d\d)[ t](\d\d:\d\d:\d\d)(?:\.\d+)?(z|[+-]\d\d:\d\d)$/;
const CLOCK = /(\d\d?):(\d\d)(?::(\d\d))?/;
const YEAR_FIRST = /(\d{4})[-年](\d\d?)[-月](\d\d?)/;
const DAY_FIRST = /(\d\d?)\.? (?:de )?([^\s\d,]{3,}),? (?:de )?(\d{4}|\d\d)\b/;
const MONTH_FIRST = /([^\s\d]{3,}) +(\d\d?),? +(\d{4})/;
/** KOReader's web page writes the month first in every language. */
const SLASHED = /^(\d\d)\/(\d\d)\/(\d\d)$/;
const MAX_DATE_LENGTH = 120;

const monthOf = (word = ''): number =>
  Number(word) || MONTHS.findIndex((name) => name.test(word)) + 1;

function dayIn(text: string): [year?: string, month?: string, day?: string] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3]];
  const dayFirst = DAY_FIRST.exec(text);
  if (dayFirst) return [dayFirst[3], dayFirst[2], dayFirst[1]];
  const monthFirst = MONTH_FIRST.exec(text) ?? SLASHED.exec(text);
  return monthFirst ? [monthFirst[3], monthFirst[1], monthFirst[2]] : [];
}

/** When a highlight was made, in epoch milliseconds. A time with no zone is in the device's. */
export function timeOf(date: string): number | null {
  const text = fold(date.slice(0, MAX_DATE_LENGTH)).trim();
  if (EPOCH_SECONDS.test(text)) return Number(text) * 1000;
  const time = WITH_ZONE.test(text)
    ? Date.parse(text.replace(WITH_ZONE, '$1T$2$3').toUpperCase())
    : localTime(text);
  // An e-reader whose clock was never set counts from 1970.
  return time >= Date.UTC(2000, 0) ? time : null;
}

function localTime(text: string): number {
  const [year, monthWord, day] = dayIn(text.replace(CLOCK, ''));
  const month = monthOf(monthWord);
  if (!year || month < 1 || month > 12 || Number(day) > 31) return NaN;
  const [, hour = '12', minute = '0', second = '0'] = CLOCK.exec(text) ?? [];
  const half = /\d\s?([ap])\.? ?m\b|([上下])午/.exec(text);
  const isAfternoon = half?.[1] === 'p' || half?.[2] === '下';
  const hours = half ? (Number(hour) % 12) + (isAfternoon ? 12 : 0) : Number(hour);
  const fullYear = Number(year.padStart(4, '20'));
  return new Date(
    fullYear,
    month - 1,
    Number(day),
    hours,
    Number(minute),
    Number(second),
  ).getTime();
}
