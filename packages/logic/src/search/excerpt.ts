import { placesOf } from './places';
import { searchForm, SEPARATOR } from './searchForm';
import { CLOSE, NO_FIT, parseQuery } from './terms';

export interface TextPart {
  text: string;
  matched: boolean;
}

const WRITTEN_WORD = /([\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*)/u;
const WORDS_BEFORE = 5;
const WORDS_SHOWN = 32;

/** The indexes of the words that the query hits. A term's close hits count only if it has no exact one. */
function matchedWords(words: string[], query: string): Set<number> {
  const forms = searchForm(words.join(SEPARATOR)).split(SEPARATOR);
  const text = ` ${forms.join(' ')} ${SEPARATOR}`;
  // For each place in the text, its word. The space before a word belongs to it.
  const wordAt = forms.flatMap((form, word) => Array<number>(form.length + 1).fill(word));
  const matched = new Set<number>();
  for (const { probes } of parseQuery(query)) {
    const hits = probes.flatMap(({ anchor, fitAt, reach }) =>
      placesOf(text, anchor).map((at) => ({ at, reach, fit: fitAt(text, at) })),
    );
    const tooWeak = hits.some(({ fit }) => fit > CLOSE) ? CLOSE : NO_FIT;
    for (const { at, reach, fit } of hits.filter((hit) => hit.fit > tooWeak)) {
      // A close hit may be a letter shorter than what was typed.
      let left = fit === CLOSE ? Math.max(1, reach - 1) : reach;
      for (let place = at; left > 0 && place < wordAt.length; place++) {
        if (text[place] === ' ') continue;
        matched.add(wordAt[place] ?? 0);
        left--;
      }
    }
  }
  return matched;
}

/** The stretch of a text around the first word that the query matches, with such words marked. */
export function excerpt(text: string, query: string): TextPart[] {
  // Words stand at the odd places, and what lies between them at the even ones.
  const pieces = text.replace(/\s+/g, ' ').split(WRITTEN_WORD);
  const words = matchedWords(
    pieces.filter((_, at) => at % 2 === 1),
    query,
  );
  const parts = pieces.map((piece, at) => ({ text: piece, matched: words.has((at - 1) / 2) }));
  const lead = parts.findIndex(({ matched }) => matched) - 2 * WORDS_BEFORE;
  const from = lead > 1 ? lead : 0;
  const to = from + 2 * WORDS_SHOWN + 1;
  const ellipsis = (isCut: boolean): TextPart => ({ text: isCut ? '…' : '', matched: false });
  return [ellipsis(from > 0), ...parts.slice(from, to), ellipsis(to < parts.length - 1)].filter(
    (part) => part.text,
  );
}
