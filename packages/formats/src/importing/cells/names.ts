import { chunk, partition } from 'es-toolkit';
import { typedLine, typedList } from '@rafta/logic/books';
import { fold } from '@rafta/logic/text';

/**
 * How a cell names people: `single` splits at neither "&" nor a comma, `whole` only at "&", `listed`
 * at both, `inverted` is "Surname, Name", `typed` is as in the book form, and `any` judges each cell.
 */
export type NameStyle = 'single' | 'whole' | 'listed' | 'inverted' | 'typed' | 'any';

const BETWEEN_ENTRIES = /[;|\n]/;
/** The end of a firm's name, in which "&" and commas part no people. */
const COMPANY =
  / (a\.s|ltd|sti|inc|llc|gmbh|co|company|sons|associates|partners|ortaklari|ogullari)\.?$/;
const BETWEEN_PEOPLE = ' & ';
const BETWEEN_PEOPLE_IN_WORDS = /[;|\n/]| (?:&|ve|and|-|–) /;
const LIFE_YEARS = /^\d{3,4}\??[-–](\d{3,4}\??)?\.?$/;
const SUFFIX = /^(jr|sr|ii|iii|iv|ph\.?d|m\.d)\.?$/i;

/** A few capitalised words, with nothing that could part or credit people. */
export const isPlainName = (cell: string): boolean =>
  /^(?!B[yY] )[A-ZÀ-ž][\w.À-ž]{0,30}( [A-ZÀ-ž][\w.À-ž]{0,30}){0,5}$/.test(cell);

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
  if (isPlainName(cell)) return [cell];
  if (style === 'typed') return typedList(cell);
  const text = style === 'any' ? cell.replace(/^by /i, '') : cell;
  const between = style === 'any' ? BETWEEN_PEOPLE_IN_WORDS : BETWEEN_PEOPLE;
  const names: string[] = [];
  for (const written of text.split(BETWEEN_ENTRIES)) {
    const entry = typedLine(written);
    const people =
      style === 'single'
        ? [entry]
        : entry.split(between).flatMap((part) => splitAtCommas(part.trim(), style));
    const isCompany = people[0] !== entry && COMPANY.test(fold(entry));
    for (const name of isCompany ? withCompanyWhole(entry, style) : people)
      if (name) names.push(name);
  }
  return names;
}

/** The firm is what follows the last comma, unless only its legal form does: "Sams, Inc.". */
function withCompanyWhole(entry: string, style: NameStyle): string[] {
  const start = entry.lastIndexOf(',', entry.lastIndexOf(' ') - 2) + 1;
  const people = entry.slice(0, Math.max(0, start - 1));
  // In "Little, Brown & Co." no person comes before it.
  return people.includes(' ')
    ? [...splitAtCommas(people, style), entry.slice(start).trim()]
    : [entry];
}
