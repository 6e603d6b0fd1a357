import { maxBy } from 'es-toolkit';
import { romanNumber } from '../books';
import { finding, LIKELY, SURE, type Imprint } from './findings';
import { standsOut, type Statement } from './lines';
import { mentionsIsbn } from './printedIsbn';
import {
  ADDRESS,
  CITY,
  COPYRIGHT,
  ENGLISH_HOUSE,
  MONTH,
  NUMBERED_PRINTING,
  ORIGINAL_EDITION,
  PRINTER,
  PRINTING,
  TURKISH_HOUSE,
} from './vocabulary';

const DATE_WORDS = new RegExp(`\\b(?:${MONTH}|${CITY}|twice|and)\\b`, 'g');
const PLACE_AND_YEAR = new RegExp(`(?:${CITY}|${MONTH})[ ,/–—-]+\\d{4}\\.?$`);
const BESIDE_PLACE = new RegExp(`^\\d{4} [a-z]|${CITY}|${TURKISH_HOUSE}|${ENGLISH_HOUSE}`);
/** The printer removes a number for each printing: "5 7 9 10 8 6" is the fifth. */
const NUMBER_LINE = /^(?:\d{1,2} ){3,}\d{1,2}$/;

export function yearsIn(text: string): number[] {
  const numbers = text.replace(/\bact,? \d{4}/gi, '').match(/\d+|\bM[MDCLXVI]{2,}\b/g) ?? [];
  return numbers
    .map((number) => Number(number) || romanNumber(number))
    .filter((year) => year >= 1450 && year < 2100);
}

/** "4. Baskı" in a line that names it. Of several, the last. */
export function printingIn({ text, folded }: Statement): string | undefined {
  const match = [...folded.matchAll(NUMBERED_PRINTING)].at(-1);
  return (
    match &&
    text.slice(match.index, match.index + match[0].length).replace(/^(\d+) ?[.,] ?/, '$1. ')
  );
}

const isOnlyDate = ({ folded }: Statement): boolean =>
  !/[a-z]{2}/.test(folded.replace(DATE_WORDS, '').replace(/\bm[mdclxvi]+\b/, ''));

/** The year and edition of the copy in hand: the latest of the printings that the page lists. */
export function readPrinting(
  page: Statement[],
  thisYear: number,
): Pick<Imprint, 'year' | 'edition'> {
  const statements = page.filter(
    ({ text, folded, label }) =>
      (!label || label === 'printer' || label === 'publisher') &&
      (!ORIGINAL_EDITION.test(folded) || /\bthis\b/.test(folded)) &&
      (PRINTING.test(folded) || !(mentionsIsbn(text) || ADDRESS.test(folded))),
  );
  const yearOf = (statement: Statement | undefined): number =>
    Math.max(0, ...yearsIn(statement?.text ?? '').filter((year) => year <= thisYear + 1));
  const latest = (fits: (statement: Statement) => boolean): Statement | undefined =>
    maxBy(
      statements.filter((statement) => yearOf(statement) && fits(statement)),
      yearOf,
    );

  const printed = latest(
    (statement) =>
      [PRINTING, PRINTER, PLACE_AND_YEAR].some((words) => words.test(statement.folded)) ||
      (isOnlyDate(statement) && !COPYRIGHT.test(statement.folded) && !standsOut(statement, page)),
  );
  const copyright = latest(({ folded }) => COPYRIGHT.test(folded));
  const stated = yearOf(copyright) > yearOf(printed) ? copyright : printed;
  const dated = stated ?? latest(({ folded }) => BESIDE_PLACE.test(folded));
  const isUndatedReprint = page.some(
    ({ text }) => NUMBER_LINE.test(text) && !text.split(' ').includes('1'),
  );
  const certainty = dated === printed && !isUndatedReprint ? SURE : LIKELY;

  const printings = statements.flatMap((statement, at) => {
    const next = statements[at + 1];
    const year = yearOf(statement) || (next && isOnlyDate(next) ? yearOf(next) : 0);
    const name = printingIn(statement);
    return name ? { name, year, statement } : [];
  });
  const current = maxBy(printings.reverse(), ({ year }) => year || yearOf(dated));
  const isOfThisYear = !current?.year || current.year === yearOf(dated);
  return {
    year: dated && finding(yearOf(dated), certainty, dated),
    edition: current && finding(current.name, isOfThisYear ? SURE : LIKELY, current.statement),
  };
}
