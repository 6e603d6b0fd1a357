import type { Book } from '@rafta/types';
import { orderBy } from 'es-toolkit';
import { foldedWords } from '../text';
import { isPersonField, spellingsIn, type NameField, type Spelling } from './names';
import { nameWords } from './people';

const PUBLISHER_ENDING =
  /( (yayinlari|yayinevi|yayincilik|yayin|yay|kitabevi|kitap|kitaplari|nesriyat|books|press|publishing|publishers|publications|ltd|inc|co))+$/;
const SERIES_EXTRAS = /^the | (serisi|dizisi|uclemesi|series|trilogy)$/g;

const wordsWithout =
  (extras: RegExp) =>
  (name: string): string[] =>
    foldedWords(name).join(' ').replace(extras, '').split(' ');

/** The words that two spellings of one name have in common. */
export const ESSENTIAL_WORDS: Record<NameField, (name: string) => string[]> = {
  authors: nameWords,
  translators: nameWords,
  publisher: wordsWithout(PUBLISHER_ENDING),
  series: wordsWithout(SERIES_EXTRAS),
  // "C", "C++" and "C#" are three tags.
  tags: (name) => [...foldedWords(name), ...(name.match(/[+#]+$/) ?? [])],
};

interface Group {
  key: string;
  words: string[];
  spellings: Spelling[];
}

/** Moves "A. H. Tanpınar" into the group of the full name, where exactly one fits. */
function* joinInitials(groups: readonly Group[]): Generator<void, void> {
  const hasInitials = ({ words }: Group): boolean => words.some((word) => word.length === 1);
  const fullNames = new Map<string | undefined, Group[]>();
  for (const group of groups.filter((other) => !hasInitials(other))) {
    const surname = group.words.at(-1);
    if (!fullNames.get(surname)?.push(group)) fullNames.set(surname, [group]);
    yield;
  }
  for (const short of groups.filter(hasInitials)) {
    const [only, another] = (fullNames.get(short.words.at(-1)) ?? []).filter(
      ({ words }) =>
        words.length === short.words.length &&
        short.words.every((word, at) => word === words[at] || word === words[at]?.[0]),
    );
    if (only && !another) only.spellings.push(...short.spellings.splice(0));
    yield;
  }
}

/** The most used first. Among equals, the one that was typed with more care. */
const bestFirst = (spellings: Spelling[]): Spelling[] =>
  orderBy(
    spellings,
    [
      ({ books }) => books.length,
      ({ name }) => Number(name !== name.toUpperCase() && !name.includes(',')),
      ({ name }) => name.normalize('NFD').length,
    ],
    ['desc'],
  );

/** The names of a field that are written in more than one way. Works in short steps. */
export function* variantSpellings(
  books: readonly Book[],
  field: NameField,
): Generator<void, Omit<Group, 'words'>[]> {
  const byKey = new Map<string, Group>();
  for (const spelling of yield* spellingsIn(books, field)) {
    const words = ESSENTIAL_WORDS[field](spelling.name);
    const key = words.join('') || spelling.name;
    const group = byKey.get(key) ?? { key, words, spellings: [] };
    group.spellings.push(spelling);
    if (words.length > group.words.length) group.words = words;
    byKey.set(key, group);
    yield;
  }
  const groups = [...byKey.values()];
  if (isPersonField(field)) yield* joinInitials(groups);
  return groups
    .filter(({ spellings }) => spellings.length > 1)
    .map(({ key, spellings }) => ({ key, spellings: bestFirst(spellings) }));
}
