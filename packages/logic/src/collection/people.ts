import { foldedWords } from '../text';

/** Evens out how Turkish and English write foreign names: Çehov and Chekhov, Gorki and Gorky. */
const evenSpelling = (word: string): string =>
  word
    .replace(/([cs])h/g, '$1')
    .replace(/kh/g, 'h')
    .replace(/(.)ye/g, '$1e')
    .replace(/(.)y/g, '$1i');

/** A name's words as they are compared, with the surname last even in "Kemal, Yaşar". */
export function nameWords(name: string): string[] {
  const [surname, given = ''] = name.replace(/,? [JS]r\.?$/, '').split(',');
  return foldedWords(`${given} ${surname}`).map(evenSpelling);
}

/** Lenient, for books whose titles already agree: one name may be a shorter form of the other. */
function mayBeOnePerson(a: string[], b: string[]): boolean {
  if (a.length > b.length) return mayBeOnePerson(b, a);
  if (a.join('') === b.join('')) return a.length > 0;
  if (a.every((word) => b.includes(word))) return a.some((word) => word.length > 1);
  // Given names are often abbreviated or translated: L., Lev and Leo.
  const startsLikeAGivenName = (word: string): boolean =>
    b.slice(0, -1).some((other) => word.startsWith(other.slice(0, 2)) || word === other[0]);
  return a.at(-1) === b.at(-1) && a.slice(0, -1).every(startsLikeAGivenName);
}

export function shareAPerson(some: readonly string[], others: readonly string[]): boolean {
  if (some.some((name) => others.includes(name))) return true;
  const otherWords = others.map(nameWords);
  return some.map(nameWords).some((a) => otherWords.some((b) => mayBeOnePerson(a, b)));
}

/** True unless both sides name people, and none in common. */
export const mayShareAPerson = (some: readonly string[], others: readonly string[]): boolean =>
  some.length === 0 || others.length === 0 || shareAPerson(some, others);
