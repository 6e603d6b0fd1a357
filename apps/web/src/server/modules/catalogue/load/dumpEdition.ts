import { readNames } from '@rafta/formats/importing';
import { normalIsbn } from '@rafta/logic/isbn';
import { compact } from 'es-toolkit';
import { languageCode, toListing, type Listing } from '../listing';
import { textsIn, valuesAt } from '../looseJson';
import { unpunctuated } from '../marc/fields';
import { roleIn } from '../marc/people';
import { pagesIn, publisherAmong, yearIn } from '../marc/readMarc';

const NOT_A_BOOK = /audio|cassette|\b(cd|dvd|mp3|vhs)\b|calendar|microf/i;
const NUMBERED_SERIES = /^(.+?) ?(?:[;,#(]|--) ?((?:#|\p{L}{1,6}[.:]? ?)?\d{1,5})\)?\.?$/u;

const statedLanguage = (edition: unknown): string | undefined =>
  textsIn(edition, 'languages', 'key')[0]?.replace('/languages/', '');

/** What a filter asks of every line, without the cost of checking ten-digit numbers. */
export function filteredFields(edition: unknown): Pick<Listing, 'language' | 'isbns'> {
  const language = statedLanguage(edition);
  const isbns = statedIsbns(edition).map((isbn) =>
    /^\d{9}[\dX]$/.test(isbn) ? `978${isbn}` : normalIsbn(isbn),
  );
  return { language: language ? languageCode(language) : null, isbns: compact(isbns) };
}

function statedIsbns(edition: unknown): string[] {
  return [...textsIn(edition, 'isbn_13'), ...textsIn(edition, 'isbn_10')];
}

export const workKeyOf = (edition: unknown): string | undefined =>
  textsIn(edition, 'works', 'key')[0];

/** An edition names its authors directly, and a work through roles. Older records have bare keys. */
export const authorKeysOf = (record: unknown): string[] =>
  valuesAt(record, 'authors').flatMap((entry) => {
    const references = [entry, ...valuesAt(entry, 'author')];
    return [...textsIn(references), ...textsIn(references, 'key')];
  });

const personName = (name: string): string[] =>
  readNames(unpunctuated(name.replace(/\([^()]*\)|, \d{4}.*/g, '')), 'any');

function translatorsOf(edition: unknown): string[] {
  const credits = [
    ...valuesAt(edition, 'contributors').map((person) =>
      ['name', 'role'].map((key) => textsIn(person, key)[0]),
    ),
    ...textsIn(edition, 'contributions').map((credit) => credit.split('(')),
  ];
  return credits.flatMap(([name = '', role = '']) =>
    roleIn(role) === 'translators' ? personName(name) : [],
  );
}

/** An edition in Open Library's JSON, with the work and authors that `recordAt` finds by key. */
export function readDumpEdition(
  edition: unknown,
  recordAt: (key: string) => unknown,
): Listing | null {
  const first = (key: string): string => textsIn(edition, key)[0]?.slice(0, 2000) ?? '';
  if (NOT_A_BOOK.test(first('physical_format'))) return null;
  const work = recordAt(workKeyOf(edition) ?? '');
  const translators = translatorsOf(edition);
  const authors = [edition, work]
    .map((record) =>
      textsIn(authorKeysOf(record).map(recordAt), 'name')
        .flatMap(personName)
        .filter((name) => !translators.includes(name)),
    )
    .find((names) => names.length > 0);
  return toListing({
    authors,
    translators,
    title: unpunctuated(`${first('title_prefix')} ${first('title')}`) || textsIn(work, 'title')[0],
    subtitle: unpunctuated(first('subtitle')),
    isbns: statedIsbns(edition).map(normalIsbn),
    publisher: publisherAmong(textsIn(edition, 'publishers')),
    year: yearIn(first('publish_date')),
    language: statedLanguage(edition),
    pageCount: Number(first('number_of_pages')) || pagesIn(first('pagination')),
    subjects: textsIn([edition, work], 'subjects').slice(0, 50),
    series: textsIn(edition, 'series')
      .filter((statement) => /\p{L}/u.test(statement))
      .map((statement) => {
        const [, name = statement, number] = NUMBERED_SERIES.exec(statement.slice(0, 300)) ?? [];
        return { name: unpunctuated(name), number };
      }),
    originalTitle: unpunctuated(first('translation_of')),
    aliases: [...textsIn(edition, 'other_titles'), ...textsIn(work, 'title')].map((title) =>
      unpunctuated(title),
    ),
  });
}
