import type { Library } from '../library';
import { blockAt, type SearchedRow } from './blocks';
import { isCloseMatch } from './matching';
import { parseQuery } from './terms';

export const SEARCHED_ENTITIES = ['book', 'quote', 'note'] as const;
export type SearchedEntity = (typeof SEARCHED_ENTITIES)[number];

export interface SearchHit {
  entity: SearchedEntity;
  id: string;
  bookId: string;
  /** Found only by forgiving a slip. These come after all exact hits. */
  isClose: boolean;
}

export interface SearchOptions {
  limit: number;
  entities?: readonly SearchedEntity[];
}

export interface SearchResult {
  query: string;
  /** The best hits, best first. */
  hits: SearchHit[];
  total: number;
}

/** Between equal scores, the shorter title comes first. */
const BREVITY_STEPS = 64;

/** Drops the ranks that hold none of the best `limit` hits, and gives the others, best first. */
function pruneRanks(ranks: Map<number, SearchHit[]>, limit: number): number[] {
  const places = [...ranks.keys()].sort((a, b) => b - a);
  let ahead = 0;
  for (const place of places) {
    if (ahead < limit) ahead += ranks.get(place)?.length ?? 0;
    else ranks.delete(place);
  }
  return places.slice(0, ranks.size);
}

/**
 * Ranked search over one reader's books, quotes and notes, a block of rows a step. There is no index
 * to build first. An empty query finds nothing, but leaves the blocks ready for the next.
 */
export function* searchLibrary(
  library: Pick<Library, 'rows'>,
  query: string,
  { limit, entities = SEARCHED_ENTITIES }: SearchOptions,
): Generator<void, SearchResult> {
  const terms = parseQuery(query);
  // A bucket sort, since there are many hits and few different ranks.
  const ranks = new Map<number, SearchHit[]>();
  let total = 0;
  /** A hit of this rank or lower has `limit` others before it, and is only counted. */
  let cutoff = 0;

  function rank(entity: SearchedEntity, row: SearchedRow, score: number): void {
    const isBook = 'title' in row;
    const brevity = isBook ? Math.max(0, BREVITY_STEPS - 1 - row.title.length) : 0;
    const place = score * BREVITY_STEPS + brevity;
    if (place <= cutoff) return;
    let peers = ranks.get(place);
    if (!peers) ranks.set(place, (peers = []));
    if (peers.length >= limit) return;
    const bookId = isBook ? row.id : row.bookId;
    peers.push({ entity, id: row.id, bookId, isClose: isCloseMatch(score, terms) });
  }

  for (const entity of entities) {
    const all = library.rows(entity);
    const maxBrevity = entity === 'book' ? BREVITY_STEPS - 1 : 0;
    for (let start = 0; start < all.length;) {
      const { rows, matcher } = blockAt(all, start);
      const { found, byRow } = matcher.score(terms);
      const tooLow = Math.max(0, (cutoff - maxBrevity) / BREVITY_STEPS);
      if (found.length > 0) {
        for (let at = 0; at < rows.length; at++) {
          const score = byRow[at] as number;
          if (score > tooLow) rank(entity, rows[at] as SearchedRow, score);
        }
        total += found.length;
        if (total >= limit) cutoff = pruneRanks(ranks, limit).pop() ?? 0;
      }
      start += rows.length;
      yield;
    }
  }

  const hits = pruneRanks(ranks, limit).flatMap((place) => ranks.get(place) ?? []);
  return { query, hits: hits.slice(0, limit), total };
}
