import { SEPARATOR } from './searchForm';

/** A word as an array, which Hermes reads several times quicker than a string. */
export type Letters = readonly string[];

/** Whether `letters` from index `from` stand at `at`, across any word breaks. */
function restStands(
  text: string,
  at: number,
  letters: Letters,
  from: number,
  wholeWord: boolean,
): boolean {
  let end = at;
  for (let index = from; index < letters.length; end++) {
    const found = text[end];
    if (found === letters[index]) index++;
    else if (found !== ' ') return false;
  }
  return !wholeWord || text[end] === ' ';
}

/**
 * The letters before `index` end at `at`, and the one at `index` does not follow. Tells whether one
 * wrong, extra or missing letter, or one swapped pair, explains that.
 */
export function restStandsAfterSlip(
  text: string,
  at: number,
  letters: Letters,
  index: number,
  wholeWord: boolean,
): boolean {
  let place = at;
  let found = text[place];
  while (found === ' ') found = text[++place];
  const following = text[place + 1];
  const typed = letters[index];
  const next = letters[index + 1];
  if ((!next || found === next) && restStands(text, at, letters, index + 1, wholeWord)) return true;
  if (found === SEPARATOR) return false;
  // Nearly every word is ruled out here, without a further call.
  if (next && following !== next && following !== typed && following !== ' ') return false;
  const isSwapped = found === next && following === typed;
  return (
    restStands(text, place + 1, letters, index + 1, wholeWord) ||
    restStands(text, place + 1, letters, index, wholeWord) ||
    (isSwapped && restStands(text, place + 2, letters, index + 2, wholeWord))
  );
}
