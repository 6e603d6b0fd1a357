import { topicsOf } from '@rafta/logic/catalogue';
import { clip, readLanguage } from '@rafta/formats/importing';
import { fold, foldedWords } from '@rafta/logic/text';
import { typedLine, typedSeriesNumber } from '@rafta/logic/books';
import { MAX_PAGE, MAX_SERIES_PER_BOOK, RECORD_KINDS, type SeriesEntry } from '@rafta/types';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { Listing } from '../../platform/db/tables/catalogue';

export type Query = { words: string } | { isbn: string };

export type { Listing };

type Maybe<T> = T | null | undefined;

interface Description {
  title: Maybe<string>;
  subtitle?: Maybe<string>;
  /** A volume's number and name. */
  part?: string;
  authors?: string[];
  translators?: string[];
  isbns?: Maybe<string>[];
  publisher?: Maybe<string>;
  year?: Maybe<number>;
  language?: Maybe<string>;
  pageCount?: Maybe<number>;
  subjects?: string[];
  series?: { name: string; number?: Maybe<string> }[];
  originalTitle?: Maybe<string>;
  aliases?: string[];
  coverUrl?: Maybe<string>;
}

const CONTROL_CHARACTERS = /\p{Cc}\[[\d;]+m|(?!\s)[\p{Cc}\p{Cs}]/gu;
const NAMES_ONLY_A_GENRE =
  /^\W*(a novel|novel|roman|oyku(ler)?|hikaye(ler)?|siir(ler)?|deneme(ler)?)\W*$/;
const MAX_COVER_URL_LENGTH = 100_000;

const line = (text: Maybe<string>, max: number): string =>
  text ? clip(typedLine(text.slice(0, 4 * max).replace(CONTROL_CHARACTERS, '')), max).trim() : '';

const distinctNames = (names: string[]): string[] =>
  names.length < 2 ? names : uniqBy(names, matchKey).slice(0, 50);

const lines = (texts: string[] = []): string[] =>
  distinctNames(texts.map((text) => line(text, 200)).filter(Boolean));

const within = (value: Maybe<number>, max: number): number | null =>
  value && Number.isInteger(value) && value > 0 && value <= max ? value : null;

export function languageCode(text: string): string | null {
  // Intl knows the three-letter codes of the languages that the app has no name for.
  const code =
    readLanguage(text) ?? (/^[a-z]{3}$/i.test(text) ? Intl.getCanonicalLocales(text)[0] : '');
  return code?.length === 2 ? code : null;
}

const isCoverUrl = (url: Maybe<string>): url is string =>
  !!url &&
  url.length <= MAX_COVER_URL_LENGTH &&
  /^(https?:|data:image\/)/.test(url) &&
  URL.canParse(url);

const { number: seriesNumber } = RECORD_KINDS.book.schema.shape.series.element.shape;

/** Cataloguers label a number in their own language: "v. 3", "Bd. 12", "sayı: 4". */
function numberInSeries(text: string): string | null {
  const readings = [text, text.replace(/^\p{L}+[.: ]+/u, '')].map(typedSeriesNumber);
  return readings.find((number) => seriesNumber.safeParse(number).success) ?? null;
}

function seriesOf({ series = [] }: Description): SeriesEntry[] {
  const entries = series
    .map(({ name, number }) => ({
      name: line(name, 200),
      number: numberInSeries(line(number, 40)),
    }))
    .filter(({ name }) => name);
  return uniqBy(entries, ({ name }) => matchKey(name)).slice(0, MAX_SERIES_PER_BOOK);
}

type OptionalFields = Pick<Listing, 'series' | 'originalTitle'>;

/** Most editions have neither, so they are stored and sent only when filled. */
export const optionalFields = ({ series, originalTitle }: OptionalFields): OptionalFields => ({
  ...(series?.[0] && { series }),
  ...(originalTitle && { originalTitle }),
});

/** Brings whatever a source said within a book's limits. Null without a title. */
export function toListing(said: Description): Listing | null {
  const [title = '', subtitle = '', part] = [said.title, said.subtitle, said.part].map((text) =>
    line(text, 500),
  );
  if (!title) return null;
  const isGenre = NAMES_ONLY_A_GENRE.test(fold(subtitle));
  const named = subtitle && !isGenre ? `${title}: ${subtitle}` : title;
  const originalTitle = line(said.originalTitle, 500);
  return {
    title: clip(part ? `${named}. ${part}` : named, 500).trim(),
    authors: lines(said.authors),
    translators: lines(said.translators),
    isbns: uniq(compact(said.isbns ?? [])).slice(0, 20),
    publisher: line(said.publisher, 200) || null,
    year: within(said.year, 2999),
    language: languageCode(line(said.language, 40).normalize('NFKC').replace(/\.$/, '')),
    pageCount: within(said.pageCount, MAX_PAGE),
    topics: topicsOf([...(isGenre ? [subtitle] : []), ...(said.subjects ?? [])]),
    aliases: lines([originalTitle, ...(said.aliases ?? [])]),
    coverUrl: isCoverUrl(said.coverUrl) ? said.coverUrl : null,
    ...optionalFields({ series: seriesOf(said), originalTitle }),
  };
}

/** The listing as the API returns it. */
export const editionOf = (listing: Listing): Edition => ({
  title: listing.title,
  authors: listing.authors,
  translators: listing.translators,
  isbn: listing.isbns[0] ?? null,
  publisher: listing.publisher,
  year: listing.year,
  language: listing.language,
  pageCount: listing.pageCount,
  topics: listing.topics,
  coverUrl: listing.coverUrl,
  ...optionalFields(listing),
});

/** A name or title, whatever its case, accents, spaces and punctuation. */
export const matchKey = (text: string): string => foldedWords(text).join('');

/** The keys of all that a reader might type to mean exactly this book, or its author. */
export const exactNames = ({ title, aliases, authors }: Listing): string[] =>
  uniq([title, title.split(/[:(]/, 1).join(), ...aliases, ...authors])
    .map(matchKey)
    .filter(Boolean);

/** A word with a Turkish suffix, as in "İstanbul'un", also stands without it. */
export function searchWords({
  title,
  aliases,
  authors,
  translators,
  publisher,
}: Listing): string[] {
  const text = [title, ...aliases, ...authors, ...translators, publisher].join(' ');
  if (!/['’]/.test(text)) return uniq(foldedWords(text));
  const stems = text.match(/(?<!\p{L})\p{L}+(?=['’])|(?<=['’])\p{L}{4,}/gu) ?? [];
  return uniq(foldedWords([text, ...stems].join(' ')));
}

const TURKISH_PUBLISHER = /^978(975|9944|605|625)/;

/** Turkish publishers print English books too, so the number counts only where no language is given. */
export const isTurkish = ({ language, isbns }: Listing): boolean =>
  language ? language === 'tr' : TURKISH_PUBLISHER.test(isbns[0] ?? '');
