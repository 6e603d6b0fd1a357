import type { Book, Row } from '@rafta/types';
import { passagesFit, type Passage } from '@rafta/types/endpoints/librarian';
import type { Library } from '../sync';
import { foldedWords } from '../text';
import { questionTerms } from './questionTerms';

/** A note or quote with where it is kept. The ids never leave the device. */
export type OwnPassage = Passage & { id: string; bookId: string };

interface Entry {
  passage: OwnPassage;
  /** Its own folded words and its book's, each between spaces. */
  words: string;
}

export type PassageIndex = readonly Entry[];

const KINDS = ['note', 'quote'] as const;
const PROPOSED = 8;
const WHOLE_WORD = 1.5;
/** A passage that fits this much worse than the best is not worth sending. */
const WEAKEST = 0.35;

// A row keeps its identity until it changes, so each text is folded once.
const folded = new WeakMap<object, string>();

function wordsOf(row: Book | Row<'note'>): string {
  let words = folded.get(row);
  if (words === undefined) {
    words = foldedWords('text' in row ? row.text : `${row.title} ${row.authors}`).join(' ');
    folded.set(row, words);
  }
  return words;
}

export function ownPassage(
  library: Library,
  kind: Passage['kind'],
  id: string,
): OwnPassage | undefined {
  const row = library.row(kind, id);
  const book = row && library.row('book', row.bookId);
  if (!row || !book) return undefined;
  return { id, bookId: book.id, kind, bookTitle: book.title, page: row.page, text: row.text };
}

/** The newest first. Only these few are ever put in order. */
export function latestPassages(library: Library, count: number): OwnPassage[] {
  const latest: { kind: Passage['kind']; id: string; createdAt: string }[] = [];
  for (const kind of KINDS) {
    library.rows(kind).forEach(({ id, createdAt }) => {
      const place = latest.findLastIndex((other) => other.createdAt >= createdAt) + 1;
      if (place >= count) return;
      latest.splice(place, 0, { kind, id, createdAt });
      latest.splice(count);
    });
  }
  return latest.flatMap(({ kind, id }) => ownPassage(library, kind, id) ?? []);
}

/** Reads every note and quote, one a step. */
export function* indexPassages(library: Library): Generator<void, PassageIndex> {
  const entries: Entry[] = [];
  for (const kind of KINDS) {
    for (const row of library.rows(kind)) {
      const book = library.row('book', row.bookId);
      const passage = ownPassage(library, kind, row.id);
      if (book && passage) {
        entries.push({ passage, words: ['', wordsOf(row), wordsOf(book), ''].join(' ') });
      }
      yield;
    }
  }
  return entries;
}

/** Each word of the question counts for more, the fewer passages have it. */
function score(index: PassageIndex, question: string): Map<Entry, number> {
  const scores = new Map<Entry, number>();
  for (const { word, stem } of questionTerms(question)) {
    const [start, whole] = [` ${stem}`, ` ${word} `];
    const found = index.filter((entry) => entry.words.includes(start));
    const rarity = Math.log(1 + index.length / found.length);
    found.forEach((entry) => {
      const gain = entry.words.includes(whole) ? rarity * WHOLE_WORD : rarity;
      scores.set(entry, (scores.get(entry) ?? 0) + gain);
    });
  }
  return scores;
}

/** The few passages that fit a question best, whole, and no more than can be sent. */
export function choosePassages(index: PassageIndex, question: string): OwnPassage[] {
  // Scores are few and passages many, so only the scores are sorted.
  const ranks = new Map<number, OwnPassage[]>();
  score(index, question).forEach((rank, { passage }) => {
    const peers = ranks.get(rank);
    if (peers) peers.push(passage);
    else ranks.set(rank, [passage]);
  });
  const order = [...ranks.keys()].sort((a, b) => b - a);
  const chosen: OwnPassage[] = [];
  for (const rank of order.filter((rank) => rank >= (order[0] ?? 0) * WEAKEST)) {
    for (const passage of ranks.get(rank) ?? []) {
      if (passagesFit([...chosen, passage])) chosen.push(passage);
      if (chosen.length === PROPOSED) return chosen;
    }
  }
  return chosen;
}
