import { maxBy, median, partition, takeWhile } from 'es-toolkit';
import { finding, GUESS, LIKELY, SURE, type Imprint } from './findings';
import { knownSpelling, type KnownNames } from './knownNames';
import { capture, DISPLAY_SIZE, foldInPlace, standsOut, withNext, type Statement } from './lines';
import { mentionsIsbn } from './printedIsbn';
import { houseIn, seriesStatement } from './publisher';
import {
  ADDRESS,
  CATALOGUING,
  CITY,
  COMPANY,
  COPYRIGHT,
  LEGAL,
  MONTH,
  PRINTER,
  PRINTING,
} from './vocabulary';
import { nameLikeness, peopleIn, SENTENCE_END, trimmed } from './wording';

type Heading = Pick<Imprint, 'title' | 'authors'>;

const GENRE =
  /^(?:a novel|a memoir|stories|poems|roman|oyku(?:ler)?|hikaye(?:ler)?|siir|deneme|ani|oyun|inceleme)$/;
const PLACE_OR_DATE = new RegExp(`^(?:${CITY}|${MONTH}|and|m[mdclxvi]{3,}|[^a-z])+$`);
const NO_HEADING = [ADDRESS, LEGAL, COPYRIGHT, COMPANY, PRINTER, PRINTING, GENRE, PLACE_OR_DATE];
const MAX_HEADING_WORDS = 12;
/** A page with more lines than this is no title page. */
const MAX_TITLE_PAGE_LINES = 14;
/** An imprint page names its book near the top, if at all. */
const OPENING_LINES = 6;
const SAME_SIZE = 0.78;
const KNOWN = 3;

const MORAL_RIGHT = /(?:rights? of (.+?),? to be\b)/;
const ASSERTION = /^(.+?) (?:has asserted|asserts) /;
const OTHER_ROLE = /translator|illustrator/;
const RIGHTS_HOLDER =
  /^(?:text |[a-z]+ edition |(?:yayin|telif) hak[a-z]+ )?(?:©|\(c\)|copyright)(?:copyright|\(c\)|by |[^a-z])*([^\d]+?)(?:[ ,.]*(?:\d|all rights|tum haklari).*)?$/;

const isCompany = (statement: Statement): boolean =>
  COMPANY.test(statement.folded) || houseIn(statement) !== undefined;

/** The people whom the small print calls the author, or else those who hold the copyright. */
function creditedAuthors(page: Statement[]): Imprint['authors'] {
  for (const pattern of [MORAL_RIGHT, ASSERTION, RIGHTS_HOLDER]) {
    for (const statement of page) {
      const sentence = pattern === RIGHTS_HOLDER ? statement : withNext(page, statement);
      const names = capture(pattern === ASSERTION ? statement : sentence, pattern);
      if (!names || nameLikeness(names) === 0 || OTHER_ROLE.test(sentence.folded)) continue;
      if (isCompany({ ...statement, text: names, folded: foldInPlace(names) })) continue;
      return finding(peopleIn(names), pattern === RIGHTS_HOLDER ? LIKELY : SURE, statement);
    }
  }
  return undefined;
}

/** "Title / Author", as in a cataloguing record and in many Turkish imprints. */
function catalogueEntry(page: Statement[]): Heading {
  const hasRecord = page.some(({ folded }) => CATALOGUING.test(folded));
  for (const [at, statement] of page.entries()) {
    const isOther = statement.label ? statement.label !== 'title' : ADDRESS.test(statement.folded);
    if (isOther || isCompany(statement) || !statement.text.includes(hasRecord ? '/' : ' / '))
      continue;
    // A record wraps anywhere, and ends with a full stop.
    const start =
      hasRecord && !statement.label && /^[\p{Ll}/]/u.test(statement.text) ? page[at - 1]?.text : '';
    const end = hasRecord && !SENTENCE_END.test(statement.text) ? page[at + 1]?.text : '';
    const entry = [start, statement.text, end].join(' ').trim();
    const [, title, credit = ''] = /^(\p{Lu}.+?) ?\/ ?(?:by )?([^;—]+)/u.exec(entry) ?? [];
    const names = credit.replace(SENTENCE_END, '$1');
    if (!title || nameLikeness(names) === 0) continue;
    return {
      title: finding(title.replace(' : ', ': '), SURE, statement),
      authors: finding(peopleIn(names), SURE, statement),
    };
  }
  return {};
}

/** The largest line, with its neighbours of the same size: a title often takes several. */
function largestBlock(lines: Statement[]): Statement[] {
  const largest = maxBy(lines, ({ height }) => height);
  if (!largest) return [];
  const at = lines.indexOf(largest);
  const adjoining = (side: Statement[]): Statement[] =>
    takeWhile(side, (line) => {
      const nearer = side[side.indexOf(line) - 1] ?? largest;
      return (
        line.height >= SAME_SIZE * largest.height &&
        Math.abs(line.y - nearer.y) < 2.2 * largest.height
      );
    });
  return [
    ...adjoining(lines.slice(0, at).reverse()).reverse(),
    largest,
    ...adjoining(lines.slice(at + 1)),
  ];
}

/** The lines that say nothing else, and so may be the title or the author. */
function headingLines(page: Statement[], known: KnownNames, isTitlePage: boolean): Statement[] {
  const series = seriesStatement(page);
  const isFree = (line: Statement): boolean =>
    line !== series &&
    (isTitlePage ? /\p{L}{2}/u : /^[\p{Lu}\d].*\p{L}{2}.*[^,.]$/u).test(line.text) &&
    line.text.split(' ').length <= MAX_HEADING_WORDS &&
    !NO_HEADING.some((words) => words.test(line.folded)) &&
    !mentionsIsbn(line.text);
  return (isTitlePage ? page : page.slice(0, OPENING_LINES)).filter(
    (line) =>
      !line.label &&
      !houseIn(line) &&
      !knownSpelling(known, 'publisher', line.text) &&
      // In the largest type, "1984" and "Rights of Man" are titles.
      (isFree(line) || (isTitlePage && page.length > 1 && standsOut(line, page))),
  );
}

/** Tells the title from the author among lines that have no label, by wording, size and place. */
function unlabelled(
  page: Statement[],
  known: KnownNames,
  credited: string[],
  hasByline: boolean,
): Heading {
  const isTitlePage =
    page.length <= MAX_TITLE_PAGE_LINES &&
    !page.some(({ text, folded }) => mentionsIsbn(text) || COPYRIGHT.test(folded));
  const lines = headingLines(page, known, isTitlePage);

  const creditedNames = credited.map(foldInPlace);
  const isKnown = (name: string): boolean =>
    creditedNames.includes(foldInPlace(name)) ||
    knownSpelling(known, 'authors', name) !== undefined;
  const likeness = (text: string): number =>
    peopleIn(text).every(isKnown) && nameLikeness(text) ? KNOWN : nameLikeness(text);

  for (const line of isTitlePage ? [] : lines) {
    const [, title, name = ''] = /^(.+), ([^,]+)$/.exec(line.text) ?? [];
    if (title && likeness(name) > Math.max(1, likeness(title)))
      return { title: finding(title, LIKELY, line), authors: finding([name], LIKELY, line) };
  }

  const sizes = page.map(({ height }) => height);
  // A book may be named after a person, so size counts against a name. So does being the only line.
  const score = (line: Statement): number =>
    likeness(line.text) === KNOWN ? KNOWN : likeness(line.text) - (standsOut(line, lines) ? 2 : 0);
  const likeliest = maxBy(lines, score);
  const needed = hasByline ? KNOWN : isTitlePage || credited.length === 0 ? 1 : 2;
  const byline = likeliest && score(likeliest) >= needed ? likeliest : undefined;
  // Several authors stand one under another, in one size that is smaller than the title's.
  const isCoauthor = (line: Statement): boolean =>
    isTitlePage &&
    byline !== undefined &&
    score(line) > 0 &&
    Math.abs(line.height / byline.height - 1) < 0.1 &&
    Math.abs(line.y - byline.y) < 5 * byline.height &&
    DISPLAY_SIZE * line.height <= Math.max(...sizes);
  const [bylines, others] = partition(lines, (line) => line === byline || isCoauthor(line));
  const names = bylines.flatMap(({ text }) => peopleIn(text));
  const authors = byline && finding(names, Math.min(...bylines.map(score)) - 1, byline);

  const block = isTitlePage ? largestBlock(others) : others.slice(0, 1);
  const [first] = block;
  if (!first) return { authors };
  const isDisplayed =
    first.height >= DISPLAY_SIZE * (isTitlePage ? Math.min(...sizes) : median(sizes));
  const isBesideAuthor = byline && Math.abs(page.indexOf(byline) - page.indexOf(first)) === 1;
  if (!isTitlePage && !isDisplayed && !isBesideAuthor && first !== page[0]) return { authors };
  const hasAuthor = hasByline || (byline && score(byline) > 1);
  const certainty = isDisplayed && hasAuthor ? SURE : isDisplayed || hasAuthor ? LIKELY : GUESS;
  return {
    authors,
    title: finding(trimmed(block.map(({ text }) => text).join(' ')), certainty, first),
  };
}

export function readTitleAndAuthors(page: Statement[], known: KnownNames): Heading {
  const titled = page.find(({ label }) => label === 'title');
  // "by" also opens the second line of "First published in 1990 / by Faber and Faber".
  const byline = page.find(
    (each, at) =>
      each.label === 'authors' &&
      /^\p{Lu}/u.test(each.text) &&
      !isCompany(each) &&
      !/published|printed|typeset|^set in/.test(page[at - 1]?.folded ?? ''),
  );
  const entry = catalogueEntry(page);
  const stated = byline ? finding(peopleIn(byline.text), SURE, byline) : entry.authors;
  const credited = creditedAuthors(page);
  const guessed = unlabelled(page, known, (stated ?? credited)?.value ?? [], stated !== undefined);
  return {
    title: entry.title ?? (titled ? finding(trimmed(titled.text), SURE, titled) : guessed.title),
    authors: stated ?? maxBy([guessed.authors, credited], (each) => each?.certainty ?? -1),
  };
}
