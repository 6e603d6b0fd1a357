import { MAX_SERIES_PER_BOOK, RECORD_KINDS, type SeriesEntry } from '@rafta/types';
import { fold } from '../text';
import { tidySeries, typedSeriesNumber } from './series';

const isStorable = (entry: SeriesEntry): boolean =>
  RECORD_KINDS.book.schema.shape.series.element.safeParse(entry).success;

const LAST_BRACKET = / \(((?:[^()]|\([^()]*\))+)\)$/;
const SUFFIX_ENTRY = /([^#;]+)#([\d.]+(?: ?[-–] ?[\d.]+)?)(?:[;,]|$)/g;

/** Takes "(Dune, #2)" or "(Discworld, #4; Death #1)" off a title. Any other bracket stays. */
export function splitSeriesSuffix(text: string): { title: string; series: SeriesEntry[] } {
  const bracket = text.includes('#') ? LAST_BRACKET.exec(text) : null;
  const entries = [...(bracket?.[1] ?? '').matchAll(SUFFIX_ENTRY)];
  const series = tidySeries(
    entries.map(([, name = '', number = null]) => ({ name: name.replace(/, ?$/, ''), number })),
  );
  const title = text.slice(0, bracket?.index).trim();
  return title && series.length > 0 && series.every(isStorable)
    ? { title, series: series.slice(0, MAX_SERIES_PER_BOOK) }
    : { title: text, series: [] };
}

export interface TitleVolume {
  name: string;
  number: string;
  /** Only a label such as "Cilt" is proof: "Fahrenheit 451" and "Henry V" end in numbers too. */
  marker: 'label' | 'digits' | 'roman';
}

const NUMBER_WORDS = [
  'birinci ikinci ucuncu dorduncu besinci altinci yedinci sekizinci dokuzuncu onuncu',
  'one two three four five six seven eight nine ten',
].flatMap((words) => words.split(' ').map((word, index) => [word, String(index + 1)] as const));
const NUMBER_BY_WORD = new Map(NUMBER_WORDS);

const LABEL = '(?:c[iİ]lt|k[iİ]tap|volume|vol|book)';
const ONLY_A_LABEL = new RegExp(`^${LABEL}$`, 'i');
const DIGITS = String.raw`\d{1,3}(?:[.,]\d)?(?:[-–]\d{1,3})?`;
const END_OR_SUBTITLE = String.raw`[)\]]?(?:$| ?[:(]| [-–—/] )`;
const VOLUME_PATTERNS = (
  [
    ['label', `${LABEL}[.: ] ?(${DIGITS}|[a-z]+)`, 'i'],
    ['label', String.raw`(\d{1,3}\.|[ivxl]+\.|\S{1,7}nc[iİıuü] ) ?(?:c[iİ]lt|k[iİ]tap)`, 'i'],
    ['digits', `#?(${DIGITS})`, ''],
    ['roman', '([IVX]{1,6})', ''],
  ] as const
).map(([marker, volume, flags]) => ({
  marker,
  pattern: new RegExp(`(?:[ (\\[]|(?<!\\d)-)${volume}${END_OR_SUBTITLE}`, flags),
}));

/** The set and volume that a title names: "İnce Memed 2", "Sefiller, Cilt II", "Nutuk (2. Cilt)". */
export function titleVolume(title: string): TitleVolume | null {
  for (const { marker, pattern } of VOLUME_PATTERNS) {
    const match = pattern.exec(title);
    if (!match) continue;
    const written = (match[1] ?? '').trim();
    const number = NUMBER_BY_WORD.get(fold(written)) ?? typedSeriesNumber(written);
    const name = title.slice(0, match.index).replace(/[ ,.:;/–—-]{1,4}$/, '');
    if (ONLY_A_LABEL.test(name)) return null;
    if (number && isStorable({ name, number })) return { name, number, marker };
  }
  return null;
}
