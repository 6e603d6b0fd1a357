import type { Book, Row } from '@rafta/types';
import type { Library, RowUpdate } from '../library';
import { foldedWords } from '../text';
import { bookWords, isbnTerms, searchedBookText, wordTerms } from './terms';
import { WordIndex, type Term } from './wordIndex';

export const SEARCHED_ENTITIES = ['book', 'quote', 'note'] as const;
export type SearchedEntity = (typeof SEARCHED_ENTITIES)[number];
type SearchedRow = Book | Row<'quote'> | Row<'note'>;

export interface SearchHit {
  entity: SearchedEntity;
  id: string;
  bookId: string;
}

export interface SearchOptions {
  limit: number;
  entities?: readonly SearchedEntity[];
}

export interface SearchResult {
  /** The best hits, best first. */
  hits: SearchHit[];
  total: number;
}

interface Entry extends SearchHit {
  /** Breaks ties between equal scores: the shorter title comes first. */
  brevity: number;
}

const BREVITY_STEPS = 64;
/** A match in a quote or note counts for less than one in any field of a book. */
const PROSE_WEIGHT = 2;

const searchedText = (row: SearchedRow): string =>
  'text' in row ? row.text : searchedBookText(row);

/** Ranked search over one reader's books, quotes and notes. */
export class LibrarySearch {
  private readonly words = new WordIndex();
  /** By document number. A rewritten or deleted row leaves a hole, which matching skips. */
  private readonly entries: (Entry | undefined)[] = [];
  private readonly numbers: Record<SearchedEntity, Map<string, number>> = {
    book: new Map(),
    quote: new Map(),
    note: new Map(),
  };

  /** Reads the library one row a step, books first. Queries and updates may come in between. */
  *read(library: Library): Generator<void, void> {
    for (const entity of SEARCHED_ENTITIES) {
      for (const row of library.rows(entity)) {
        if (!this.numbers[entity].has(row.id)) this.put(entity, row.id, row);
        yield;
      }
    }
  }

  update(change: RowUpdate): void {
    if (change.entity !== 'book' && change.entity !== 'quote' && change.entity !== 'note') return;
    const { entity, before, after } = change;
    if (before && after && searchedText(before) === searchedText(after)) return;
    const row = after ?? before;
    if (row) this.put(entity, row.id, after);
  }

  find(query: string, options: SearchOptions): SearchResult {
    const byIsbn = this.rank(isbnTerms(query), options);
    return byIsbn.total > 0 ? byIsbn : this.rank(wordTerms(query), options);
  }

  private put(entity: SearchedEntity, id: string, row: SearchedRow | undefined): void {
    const previous = this.numbers[entity].get(id);
    if (previous !== undefined) this.entries[previous] = undefined;
    const number = this.entries.push(undefined) - 1;
    this.numbers[entity].set(id, number);
    if (!row) return;
    if ('text' in row) {
      this.entries[number] = { entity, id, bookId: row.bookId, brevity: 0 };
      this.words.add(number, foldedWords(row.text), PROSE_WEIGHT);
    } else {
      const brevity = Math.max(0, BREVITY_STEPS - row.title.length);
      this.entries[number] = { entity, id, bookId: id, brevity };
      for (const { words, weight } of bookWords(row)) this.words.add(number, words, weight);
    }
  }

  /** A bucket sort, since there are many hits and few different ranks. */
  private rank(terms: Term[], { limit, entities }: SearchOptions): SearchResult {
    if (terms.length === 0) return { hits: [], total: 0 };
    const { documents, scores } = this.words.match(terms);
    const ranks = new Map<number, SearchHit[]>();
    let total = 0;
    documents.forEach((number) => {
      const entry = this.entries[number];
      if (!entry || (entities && !entities.includes(entry.entity))) return;
      total++;
      const rank = (scores[number] ?? 0) * BREVITY_STEPS + entry.brevity;
      const peers = ranks.get(rank);
      if (!peers) ranks.set(rank, [entry]);
      else if (peers.length < limit) peers.push(entry);
    });
    let hits: SearchHit[] = [];
    for (const rank of [...ranks.keys()].sort((a, b) => b - a)) {
      if (hits.length < limit) hits = hits.concat(ranks.get(rank) ?? []);
    }
    return { hits: hits.slice(0, limit), total };
  }
}
