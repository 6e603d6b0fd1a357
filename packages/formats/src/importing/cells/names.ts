import { chunk, partition } from 'es-toolkit';
import { typedLine, typedList } from '@rafta/logic/books';

/**
 * How a cell names people: `whole` never splits at a comma, `listed` always does, `inverted` is
 * "Surname, Name", `typed` is as in the book form, and `any` judges each cell.
 */
export type NameStyle = 'whole' | 'listed' | 'inverted' | 'typed' | 'any';

const BETWEEN_PEOPLE = /[;|\n]| & /;
const BETWEEN_PEOPLE_IN_WORDS = /[;|\n/]| (?:&|ve|and|-|–) /;
const LIFE_YEARS = /^\d{3,4}\??[-–](\d{3,4}\??)?\.?$/;
const SUFFIX = /^(jr|sr|ii|iii|iv|ph\.?d|m\.d)\.?$/i;

/** "Pamuk, Orhan" and "Le Guin, Ursula K." are one person; "Oya Baydar, Melek Ulagay" are two. */
const looksInverted = (surname: string, name: string): boolean =>
  !surname.includes(' ') || !name.includes(' ') || / \S\.$/.test(name);

/** "King, Stephen, Straub, Peter" are two people, and "Gamma, Helm, Johnson, Vlissides" four. */
export function mayBeInvertedPairs(cell: string): boolean {
  if (BETWEEN_PEOPLE_IN_WORDS.test(cell)) return false;
  return chunk(cell.split(',').map(typedLine), 2).every(
    ([surname, name]) => surname && name && looksInverted(surname, name),
  );
}

function splitAtCommas(text: string, style: NameStyle): string[] {
  if (style === 'whole' || !text.includes(',')) return [text];
  const parts: string[] = [];
  for (const part of text.split(',').map(typedLine)) {
    if (!part || (parts.length > 0 && LIFE_YEARS.test(part))) continue;
    parts.push(parts.length > 0 && SUFFIX.test(part) ? `${parts.pop()} ${part}` : part);
  }
  const [surname = '', name, ...titles] = parts;
  if (style === 'listed' || name === undefined) return parts;
  const isOnePerson = style === 'inverted' || (parts.length === 2 && looksInverted(surname, name));
  if (!isOnePerson) return parts;
  const [suffixes, given] = partition(name.split(' '), (word) => SUFFIX.test(word));
  return [[[...given, surname, ...suffixes].join(' '), ...titles].join(', ')];
}

export function readNames(cell: string, style: NameStyle): string[] {
  if (style === 'typed') return typedList(cell);
  const text = style === 'any' ? cell.replace(/^by /i, '') : cell;
  const between = style === 'any' ? BETWEEN_PEOPLE_IN_WORDS : BETWEEN_PEOPLE;
  const names: string[] = [];
  for (const part of text.split(between)) {
    for (const name of splitAtCommas(typedLine(part), style)) if (name) names.push(name);
  }
  return names;
}
