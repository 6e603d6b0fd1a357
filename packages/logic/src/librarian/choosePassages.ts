import { passagesFit } from '@rafta/types/endpoints/librarian';
import { memoize } from 'es-toolkit';
import { WordIndex } from '../search/wordIndex';
import type { Library } from '../sync';
import { foldedWords } from '../text';
import { ownPassage, PASSAGE_KINDS, type OwnPassage } from './passages';
import { questionTerms } from './questionTerms';

export interface PassageIndex {
  passages: readonly OwnPassage[];
  /** Each passage's own words and its book's, under its place in the list. */
  words: WordIndex;
}

const PROPOSED = 8;
/** A passage that fits this much worse than the best is not worth sending. */
const WEAKEST = 0.35;

/** Reads every note and quote, one a step. */
export function* indexPassages(library: Library): Generator<void, PassageIndex> {
  const passages: OwnPassage[] = [];
  const words = new WordIndex();
  const wordsOfBook = memoize((bookId: string) => {
    const book = library.row('book', bookId);
    return foldedWords([book?.title, book?.authors].join());
  });
  for (const kind of PASSAGE_KINDS) {
    for (const { id } of library.rows(kind)) {
      const passage = ownPassage(library, kind, id);
      if (!passage) continue;
      words.add(passages.length, foldedWords(passage.text).concat(wordsOfBook(passage.bookId)), 1);
      passages.push(passage);
      yield;
    }
  }
  return { passages, words };
}

/** Each word of the question counts for more, the fewer passages have it. */
function score({ passages, words }: PassageIndex, question: string): Float64Array {
  const totals = new Float64Array(passages.length);
  for (const { word, stem } of questionTerms(question)) {
    const { documents, scores } = words.match([[stem, word]]);
    const rarity = Math.log(1 + passages.length / documents.length);
    documents.forEach((at) => (totals[at] = (totals[at] ?? 0) + (scores[at] ?? 0) * rarity));
  }
  return totals;
}

/** The few passages that fit a question best, whole, and no more than can be sent. */
export function choosePassages(index: PassageIndex, question: string): OwnPassage[] {
  const scores = score(index, question);
  const best = scores.reduce((a, b) => Math.max(a, b), 0);
  const ranked = index.passages
    .map((passage, at) => ({ passage, relevance: scores[at] ?? 0 }))
    .filter(({ relevance }) => relevance > 0 && relevance >= best * WEAKEST)
    .sort((a, b) => b.relevance - a.relevance);

  const chosen: OwnPassage[] = [];
  for (const { passage } of ranked) {
    if (passagesFit([...chosen, passage])) chosen.push(passage);
    if (chosen.length === PROPOSED) break;
  }
  return chosen;
}
