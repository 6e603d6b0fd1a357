import { foldedWords } from '../text';

export interface TextPart {
  text: string;
  matched: boolean;
}

const WRITTEN_WORD = /([\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*)/u;
const WORDS_BEFORE = 5;
const WORDS_SHOWN = 32;

/** The stretch of a text around the first word that the query matches, with such words marked. */
export function excerpt(text: string, query: string): TextPart[] {
  const starts = foldedWords(query);
  const matches = (piece: string): boolean =>
    foldedWords(piece).some((word) => starts.some((start) => word.startsWith(start)));
  // Words stand at the odd places, and what lies between them at the even ones.
  const pieces = text.replace(/\s+/g, ' ').split(WRITTEN_WORD);
  const lead = pieces.findIndex(matches) - 2 * WORDS_BEFORE;
  const from = lead > 1 ? lead : 0;
  const to = from + 2 * WORDS_SHOWN + 1;
  return [from > 0 ? '…' : '', ...pieces.slice(from, to), to < pieces.length - 1 ? '…' : '']
    .filter(Boolean)
    .map((piece) => ({ text: piece, matched: matches(piece) }));
}
