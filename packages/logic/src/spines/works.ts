import type { SeriesEntry } from '@rafta/types';
import { splitSeriesSuffix, titleVolume } from '../books';
import type { Phrase } from './phrases';

/** Whatever a spine may turn out to be: a book, a wish or a missing volume. */
export interface SpineCandidate {
  title: string;
  authors: readonly string[];
  publisher?: string | null;
  series?: readonly SeriesEntry[];
}

export type Part = 'title' | 'subtitle' | 'authors' | 'imprint';

/** What a candidate's spine is likely to say. */
export interface Work {
  /** The same for copies, which no spine tells apart. */
  key: string;
  parts: Record<Part, Phrase>;
  /** Its number in its title or in a series of that name, which its spine will show. */
  volume: string | undefined;
  /** Its numbers in series, which its spine may show. */
  seriesNumbers: string[];
}

const BEFORE_SUBTITLE = /: | [([]| [-–—/] /;

export function workOf(candidate: SpineCandidate, phraseOf: (text: string) => Phrase): Work {
  const { title, series: named } = splitSeriesSuffix(candidate.title);
  const series = [...named, ...(candidate.series ?? [])];
  const volume = titleVolume(title);
  const [main = title, ...rest] = title.split(BEFORE_SUBTITLE);
  const parts = {
    title: phraseOf(volume && volume.name.length < main.length ? volume.name : main),
    subtitle: phraseOf(rest.join(' ').replace(/\b(\d{1,2}|[IVX]+)\b/g, '')),
    authors: phraseOf(candidate.authors.slice(0, 3).join(' ')),
    imprint: phraseOf([candidate.publisher, ...series.map(({ name }) => name)].join(' ')),
  };
  const ownSeries = series.find(({ name }) => isSame(phraseOf(name), parts.title));
  const numbers = {
    volume: volume?.number ?? ownSeries?.number ?? undefined,
    seriesNumbers: series.flatMap((entry) => entry.number ?? []),
  };
  const key = JSON.stringify([Object.values(parts).map(({ words }) => words), numbers]);
  return { key, parts, ...numbers };
}

const isSame = (a: Phrase, b: Phrase): boolean => a.words.join('') === b.words.join('');
const lacksOne = (...phrases: Phrase[]): boolean => phrases.some(({ words }) => words.length === 0);

/** Whether two entries are one book, so that a spine that fits both is not in doubt. */
export function areEditions(
  { parts: a, volume }: Work,
  { parts: b, volume: other }: Work,
): boolean {
  return (
    (volume ?? '1') === (other ?? '1') &&
    isSame(a.title, b.title) &&
    (lacksOne(a.subtitle, b.subtitle) || isSame(a.subtitle, b.subtitle)) &&
    (lacksOne(a.authors, b.authors) ||
      a.authors.words.some((word) => word.length > 2 && b.authors.words.includes(word)))
  );
}
