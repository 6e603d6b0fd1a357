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

function restStands(
  text: string,
  at: number,
  letters: string,
  from: number,
  wholeWord: boolean,
): boolean {
  const end = endOfLetters(text, at, letters, from);
  return end >= 0 && (!wholeWord || text[end] === ' ');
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
  for (let next = at; index < letters.length; next++) {
    if (text[next] === ' ') continue;
    if (text[next] !== letters[index]) break;
    place = next + 1;
    index++;
  }
  if (restStands(text, place, letters, index + 1, wholeWord)) return true;
  while (text[place] === ' ') place++;
  if (text[place] === SEPARATOR) return false;
  const isSwapped = text[place] === letters[index + 1] && text[place + 1] === letters[index];
  return (
    restStands(text, place + 1, letters, index + 1, wholeWord) ||
    restStands(text, place + 1, letters, index, wholeWord) ||
    (isSwapped && restStands(text, place + 2, letters, index + 2, wholeWord))
  );
}
