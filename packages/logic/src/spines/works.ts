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
  /** The number in its title, which its spine will show. */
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
  // Only in a series of its own name is a number all that tells one book from the next.
  const ownNumber = series.find(({ name }) => isSame(phraseOf(name), parts.title))?.number;
  const number = volume?.number ?? ownNumber ?? undefined;
  return {
    key: [parts.title.words, parts.subtitle.words, [...parts.authors.words].sort(), number].join(
      '|',
    ),
    parts,
    volume: volume?.number,
    seriesNumbers: series.flatMap((entry) => entry.number ?? []),
  };
}

const isSame = (a: Phrase, b: Phrase): boolean => a.words.join('') === b.words.join('');
