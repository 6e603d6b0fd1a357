import { isEmptyValue } from '../books';
import { isPageField } from '../collection';
import {
  finding,
  IMPRINT_FIELDS,
  LIKELY,
  SURE,
  type Finding,
  type Imprint,
  type ImprintField,
  type ImprintValues,
} from './findings';
import { knownSpelling, type KnownNames } from './knownNames';
import {
  capture,
  statementOf,
  statementsOf,
  withNext,
  type ImprintLine,
  type Statement,
} from './lines';
import { printedIsbns } from './printedIsbn';
import { printingIn, readPrinting, yearsIn } from './printing';
import { houseIn, readPublisher, readSeries, seriesIn } from './publisher';
import { readTitleAndAuthors } from './titleAndAuthors';
import { hasAmbiguousI, inTitleCase, nameLikeness, peopleIn, trimmed } from './wording';

const TRANSLATED_BY = /(?:translated\b.{0,40}?\bby|\bceviren ?:?|\bcev ?[.:]+) ([^;—]+)/;
const TRANSLATION_RIGHTS = /translation(?: and [a-z]+)?,? (?:copyright|©)(?:by |[^a-z])*([^\d]+)/;
const PUBLISHED_AS =
  /(?:originally|first) published\b.{0,70}?\b(?:as|under the title):? (?!an? )(.+?)(?:,| by | in \d|\.(?: |$)| ©| copyright|$)/;

function readTranslators(page: Statement[]): Imprint['translators'] {
  const labelled = page.find(({ label }) => label === 'translators');
  if (labelled) return finding(peopleIn(labelled.text), SURE, labelled);
  for (const statement of page) {
    const names = capture(statement, TRANSLATED_BY) ?? capture(statement, TRANSLATION_RIGHTS);
    if (names && nameLikeness(names) && !houseIn(statement))
      return finding(peopleIn(names), LIKELY, statement);
  }
  return undefined;
}

function readOriginalTitle(page: Statement[]): Imprint['originalTitle'] {
  const labelled = page.find(({ label }) => label === 'originalTitle');
  if (labelled) return finding(trimmed(labelled.text.replace(/©.*/, '')), SURE, labelled);
  for (const statement of page.filter(({ folded }) => folded.includes('published'))) {
    const title = capture(withNext(page, statement), PUBLISHED_AS);
    if (title) return finding(trimmed(title.replace(/ \d{4}$/, '')), LIKELY, statement);
  }
  return undefined;
}

function isTurkish(lines: readonly ImprintLine[]): boolean {
  const count = (words: RegExp): number => lines.filter(({ text }) => words.test(text)).length;
  return count(/[ğışĞŞ]|İ(?!SBN)|YAYIN|BASKI/) > count(/\b(?:the|by|of|and|published|press)\b/i);
}

/** Writes what was found as the reader does, or else with ordinary capitals. */
function respelled(found: Imprint, lines: readonly ImprintLine[], known: KnownNames): Imprint {
  const onTurkishPage = isTurkish(lines);

  function respell(
    field: ImprintField,
    read: Finding<ImprintValues[ImprintField]>,
  ): Finding<unknown> {
    let { certainty } = read;
    const mayBeTurkish = onTurkishPage && field !== 'originalTitle';
    function spell(text: string): string {
      const own = isPageField(field) ? knownSpelling(known, field, text) : undefined;
      const isUnsure = own
        ? !own.isExact
        : mayBeTurkish && field !== 'edition' && hasAmbiguousI(text);
      if (isUnsure) certainty = Math.min(certainty, LIKELY);
      return own?.name ?? inTitleCase(text, mayBeTurkish);
    }
    if (typeof read.value === 'number') return read;
    const value = Array.isArray(read.value)
      ? read.value.map((item) =>
          typeof item === 'string' ? spell(item) : { ...item, name: spell(item.name) },
        )
      : spell(read.value);
    return { value, certainty };
  }

  return Object.fromEntries(
    IMPRINT_FIELDS.flatMap((field) => {
      const read = found[field];
      return read && !isEmptyValue(read.value) ? [[field, respell(field, read)]] : [];
    }),
  );
}

/** What a title page or an imprint page, in Turkish or English, says of its book. */
export function readImprint(
  lines: readonly ImprintLine[],
  thisYear: number,
  known: KnownNames = {},
): Imprint {
  const page = statementsOf(lines);
  const [isbn, another] = printedIsbns(lines.map(({ text }) => text));
  const found: Imprint = {
    ...readTitleAndAuthors(page, known),
    ...readPrinting(page, thisYear),
    translators: readTranslators(page),
    originalTitle: readOriginalTitle(page),
    publisher: readPublisher(page, known),
    series: readSeries(page),
    isbn: isbn ? { value: isbn, certainty: another ? LIKELY : SURE } : undefined,
  };
  return respelled(found, lines, known);
}

const LINE_READERS: {
  [Field in ImprintField]: (line: Statement) => ImprintValues[Field] | undefined;
} = {
  title: ({ text }) => trimmed(text.replace(/ \/ .*/, '')),
  originalTitle: ({ text }) => trimmed(text),
  authors: ({ text }) => peopleIn(text.replace(/.* \/ |copyright|.*\bby /gi, '')),
  translators: ({ text }) => peopleIn(text.replace(/.*(?:©|\bby )/i, '')),
  publisher: (line) => houseIn(line) ?? trimmed(line.text.replace(/.*\bby /i, '')),
  year: ({ text }) => yearsIn(text).at(-1),
  edition: (line) => printingIn(line) ?? trimmed(line.text),
  series: ({ text }) => seriesIn(text),
  // The form warns of a wrong check digit, and one digit is quicker to mend than all are to type.
  isbn: ({ text }) => printedIsbns([text])[0] ?? text.match(/\d[\d -]{8,}[\dX]/)?.[0],
};

/** One line as the field that the reader says it is. Empty if it cannot be that, as a year with no number. */
export function readLineAs(
  field: ImprintField,
  line: ImprintLine,
  page: readonly ImprintLine[],
  known: KnownNames = {},
): Imprint {
  const statement = statementOf(line);
  // A title may begin like a label: "By the Sea".
  const whole = field === 'title' && statement.label !== 'title' && !line.text.includes(':');
  const value = LINE_READERS[field](whole ? { ...statement, text: line.text } : statement);
  return respelled({ [field]: { value, certainty: SURE } }, page, known);
}
