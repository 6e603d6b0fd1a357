import { SEPARATOR } from './searchForm';

/** Where `letters` from index `from` end if they stand at `at`, across any word breaks; else -1. */
export function endOfLetters(text: string, at: number, letters: string, from: number): number {
  let end = at;
  for (let index = from; index < letters.length; index++, end++) {
    while (text[end] === ' ') end++;
    if (text[end] !== letters[index]) return -1;
  }
  return end;
}

/** Whether `letters` stand at `at` but for one wrong, extra or missing letter, or one swapped pair. */
export function standsWithSlip(
  text: string,
  at: number,
  letters: string,
  wholeWord: boolean,
): boolean {
  let index = 0;
  let place = at;
  while (index < letters.length) {
    const next = endOfLetters(text, place, letters[index] ?? '', 0);
    if (next < 0) break;
    place = next;
    index++;
  }
  const isEnd = (end: number): boolean => end >= 0 && (!wholeWord || text[end] === ' ');
  if (isEnd(endOfLetters(text, place, letters, index + 1))) return true;
  while (text[place] === ' ') place++;
  if (text[place] === SEPARATOR) return false;
  const isSwapped = text[place] === letters[index + 1] && text[place + 1] === letters[index];
  return (
    isEnd(endOfLetters(text, place + 1, letters, index + 1)) ||
    isEnd(endOfLetters(text, place + 1, letters, index)) ||
    (isSwapped && isEnd(endOfLetters(text, place + 2, letters, index + 2)))
  );
}
