import { passagesFit } from '@rafta/types/endpoints/librarian';
import { memoize, uniqBy } from 'es-toolkit';
import { WordIndex } from './wordIndex';
import type { Library } from '../library';
import { foldedWords } from '../text';
import { ownPassage, PASSAGE_KINDS, type OwnPassage } from './passages';

const MAX_TERMS = 12;
const MAX_STEM_LENGTH = 5;

/** Words that any question about one's notes may hold, whatever it is about. */
const STOP_WORDS = new Set(
  foldedWords(`
    a about all an and any anything are as at be book books by can did do does for from had has have
    how i in is it me my note noted notes of on or quote quotes said say says tell that the their
    there these think this thought to was were what when where which who why with write written wrote
    acaba alıntı alıntılar alıntılarım alıntılarımda bana ben benim bir bu da dair de demişim diyor
    düşünmüşüm en gibi hakkında hangi için ile ilgili ki kim kitap kitapta mı mi mu ne neden nedir
    neler nasıl nerede not notlar notlarım notlarımda o söylüyor şu üzerine var ve veya ya yazdım
    yazmışım yazmıştım`),
);

/** Common Turkish and English endings, as they are after folding. Three letters always stay. */
const SUFFIX = /^(.{3,}?)(?:(?:l[ae]r)?(?:n?[iu]n|[dt][ae]n?|y?l[ae]|y?[aeiu])?|ing|ed|e?s)$/;

/** "kitap" becomes "kitabı", and "yürek" "yüreği". */
const SOFTENING = /^(.{4})[bcdgkpt]$/;

const stemOf = (word: string): string =>
  word.replace(SUFFIX, '$1').slice(0, MAX_STEM_LENGTH).replace(SOFTENING, '$1');

/** A question's keywords, each with its stem. */
function questionTerms(question: string): { word: string; stem: string }[] {
  // What follows an apostrophe is an ending: "Selim'in", "Dune's".
  const terms = foldedWords(question.replace(/(\p{L}{2})['’]\p{L}+/gu, '$1'))
    .filter((word) => word.length > 1 && !STOP_WORDS.has(word))
    .map((word) => ({ word, stem: stemOf(word) }));
  return uniqBy(terms, ({ stem }) => stem).slice(0, MAX_TERMS);
}

export interface PassageIndex {
  passages: readonly OwnPassage[];
  /** Each passage's own words and its book's, under its place in the list. */
  words: WordIndex;
}

const MAX_PROPOSED = 8;
/** Passages that score below this share of the best score are left out. */
const MIN_RELATIVE_SCORE = 0.35;

/** Yields after each note or quote, so that a large library can be indexed in slices. */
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

/** Weights each term of the question by its inverse document frequency. */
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
    .filter(({ relevance }) => relevance > 0 && relevance >= best * MIN_RELATIVE_SCORE)
    .sort((a, b) => b.relevance - a.relevance);

  const chosen: OwnPassage[] = [];
  for (const { passage } of ranked) {
    if (passagesFit([...chosen, passage])) chosen.push(passage);
    if (chosen.length === MAX_PROPOSED) break;
  }
  return chosen;
}
