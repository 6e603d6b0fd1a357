import type { SeriesEntry } from '@rafta/types';
import { maxBy } from 'es-toolkit';
import { finding, LIKELY, SURE, type Imprint } from './findings';
import { knownSpelling, type KnownNames } from './knownNames';
import { capture, foldInPlace, withNext, type Statement } from './lines';
import { yearsIn } from './printing';
import {
  ADDRESS,
  COMPANY,
  ENGLISH_HOUSE,
  HOUSE_ENDING,
  LEGAL,
  ORIGINAL_EDITION,
  PRINTER,
  PRINTING,
  SERIES_WORD,
  TURKISH_HOUSE,
} from './vocabulary';
import { nameLikeness, SENTENCE_END, trimmed } from './wording';

const UP_TO_HOUSE = new RegExp(`^(.*?[ -](?:${TURKISH_HOUSE}|${ENGLISH_HOUSE}))(?![a-z])`);
const SHORT_HOUSE = new RegExp(
  `^(?:© ?)?((?:\\S+ ){1,3}(?:${HOUSE_ENDING}))(?:[^a-z]*|,? inc\\.?)$`,
);
const PUBLISHED_BY = /published\b.{0,60}?\bby:? (?:the )?([^,;(]+)/;
const NOT_THE_IMPRINT = /information published|press syndicate|by arrangement/;
const PUBLISHED_IN = /published in ([a-z ]+ (?:books|classics))/;
const CAPITALISED_END =
  /(?:^| )((?:\p{Lu}[\p{L}'’.-]*(?: (?:&|ve|and|of|de))? )*\p{Lu}[\p{L}'’.-]*)$/u;
const CAPITALISED_START = /^\p{Lu}[\p{L}'’.-]*(?:(?: (?:&|and|of))? \p{Lu}[\p{L}'’.-]*)*/u;
const LEGAL_FORM = / (?:Inc|Ltd|Limited|LLC|plc)\b.*/i;
const NUMBER = String.raw`[ :/|–—#,-]*(?:no[.: ]*)?(\d{1,4})`;

/** The publishing house that a line names, as in "© 2004, Can Sanat Yayınları A.Ş.". */
export function houseIn(statement: Statement): string | undefined {
  const words = capture(statement, UP_TO_HOUSE) ?? capture(statement, SHORT_HOUSE);
  const name = words?.replace(/.*(?:©|copyright|hakları)/i, '').match(CAPITALISED_END)?.[1];
  return name && /[ -]/.test(name) && !/bakanligi yayincilik/.test(foldInPlace(name))
    ? name
    : undefined;
}

function namedAsPublisher(sentence: Statement): string | undefined {
  const words = capture(sentence, PUBLISHED_IN) ?? capture(sentence, PUBLISHED_BY);
  return words?.match(CAPITALISED_START)?.[0].replace(LEGAL_FORM, '').replace(SENTENCE_END, '$1');
}

/** How strongly a line's wording says "publisher". From `ownLine` on, the name is not doubted. */
const RANK = { company: 0, inPassing: 1, ownLine: 2, stated: 3, thisEdition: 4, labelled: 5 };

function candidateIn(
  statement: Statement,
  page: Statement[],
  known: KnownNames,
): [name: string, rank: number] | undefined {
  const { text, folded, label } = statement;
  if (label === 'publisher') {
    const house = houseIn(statement);
    // In a list of staff, the publisher is a person.
    return [house ?? text, house || nameLikeness(text) === 0 ? RANK.labelled : RANK.company];
  }
  if (label || ORIGINAL_EDITION.test(folded)) return undefined;
  const stated =
    /published/.test(folded) &&
    !NOT_THE_IMPRINT.test(folded) &&
    namedAsPublisher(/\bby\b/.test(folded) ? withNext(page, statement) : statement);
  if (stated) return [stated, /\bthis\b/.test(folded) ? RANK.thisEdition : RANK.stated];
  if (PRINTER.test(folded)) return undefined;
  const house = houseIn(statement) ?? (knownSpelling(known, 'publisher', text) && text);
  // "X Yayıncılık A.Ş." is the company, whose imprint often has another name.
  if (house)
    return [house, text.startsWith(house) && !COMPANY.test(folded) ? RANK.ownLine : RANK.inPassing];
  const company =
    LEGAL_FORM.test(text) && trimmed(text.replace(LEGAL_FORM, '')).match(CAPITALISED_END)?.[1];
  return company ? [company, RANK.company] : undefined;
}

export function readPublisher(page: Statement[], known: KnownNames): Imprint['publisher'] {
  const candidates = page.flatMap((statement) => {
    const [name, rank = 0] = candidateIn(statement, page, known) ?? [];
    // Of several who have published the book, the latest made this copy.
    const year = rank === RANK.stated ? (yearsIn(statement.text).at(-1) ?? 0) : 0;
    return name ? { name: trimmed(name), rank, year, statement } : [];
  });
  const best = maxBy(candidates, ({ rank, year }) => rank * 10_000 + year);
  return best && finding(best.name, best.rank >= RANK.ownLine ? SURE : LIKELY, best.statement);
}

const NAMED_SERIES = new RegExp(`([a-z][a-z' ]+ (?:${SERIES_WORD})(?:${NUMBER})?)\\.?$`);
const AFTER_HOUSE = new RegExp(`(?:${TURKISH_HOUSE})${NUMBER}$`);
const NUMBER_AT_END = new RegExp(`${NUMBER}$`, 'i');

export function seriesIn(text: string): SeriesEntry[] {
  const name = trimmed(trimmed(text).replace(NUMBER_AT_END, ''));
  return name ? [{ name, number: NUMBER_AT_END.exec(trimmed(text))?.[1] ?? null }] : [];
}

/** The line that names the series. Turkish houses put it after their own running number. */
export function seriesStatement(page: Statement[]): Statement | undefined {
  const mayBeSeries = ({ label, text, folded }: Statement): boolean =>
    !label &&
    /^\p{Lu}/u.test(text) &&
    ![ADDRESS, LEGAL, PRINTING, /isbn/].some((words) => words.test(folded));
  return (
    page.find(({ label }) => label === 'series') ??
    page.find((each) => mayBeSeries(each) && NAMED_SERIES.test(each.folded)) ??
    page.find(
      (each, at) =>
        mayBeSeries(each) &&
        NUMBER_AT_END.test(each.text) &&
        AFTER_HOUSE.test(page[at - 1]?.folded ?? ''),
    )
  );
}

export function readSeries(page: Statement[]): Imprint['series'] {
  const statement = seriesStatement(page);
  if (!statement) return undefined;
  const named = statement.label ? statement.text : capture(statement, NAMED_SERIES);
  return finding(seriesIn(named ?? statement.text), named ? SURE : LIKELY, statement);
}
