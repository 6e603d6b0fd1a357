import type { IndexedBook, Library } from '../library';
import {
  blocksOf,
  BREVITY_STEPS,
  SEARCHED_ENTITIES,
  type Block,
  type Labels,
  type SearchedEntity,
} from './blocks';
import { isCloseMatch } from './matching';
import { blockOfText } from './storedBlocks';
import { parseQuery } from './terms';
import { blockOfIndexed } from './wordIndex';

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

type Searched = Pick<Library, 'rows' | 'kept'>;

function* blocksIn(library: Searched, entity: SearchedEntity): Generator<Block> {
  const texts = library.kept?.searchTexts(entity);
  if (!texts) return yield* blocksOf(entity, library.rows(entity));
  for (const text of texts) yield blockOfText(entity, text);
}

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

function* searchBlocks(
  query: string,
  { limit, entities = SEARCHED_ENTITIES }: SearchOptions,
  blocksOfKind: (entity: SearchedEntity) => Iterable<Block>,
): Generator<void, SearchResult> {
  const terms = parseQuery(query);
  // A bucket sort, since there are many hits and few different ranks.
  const ranks = new Map<number, SearchHit[]>();
  let total = 0;
  /** A hit of this rank or lower has `limit` others before it, and is only counted. */
  let cutoff = 0;

  function rank(entity: SearchedEntity, labels: Labels, at: number, score: number): void {
    const place = score * BREVITY_STEPS + (labels.brevity[at] as number);
    if (place <= cutoff) return;
    let peers = ranks.get(place);
    if (!peers) ranks.set(place, (peers = []));
    if (peers.length >= limit) return;
    const [id, bookId] = [labels.ids[at] as string, labels.bookIds[at] as string];
    peers.push({ entity, id, bookId, isClose: isCloseMatch(score, terms) });
  }

  for (const entity of entities) {
    const maxBrevity = entity === 'book' ? BREVITY_STEPS - 1 : 0;
    for (const block of blocksOfKind(entity)) {
      const { found, byRow } = block.matcher.score(terms);
      const tooLow = Math.max(0, (cutoff - maxBrevity) / BREVITY_STEPS);
      if (found.length > 0) {
        const labels = block.labels();
        for (let at = 0; at < byRow.length; at++) {
          const score = byRow[at] as number;
          if (score > tooLow) rank(entity, labels, at, score);
        }
        total += found.length;
        if (total >= limit) cutoff = pruneRanks(ranks, limit).pop() ?? 0;
      }
      yield;
    }
  }

  const hits = pruneRanks(ranks, limit).flatMap((place) => ranks.get(place) ?? []);
  return { query, hits: hits.slice(0, limit), total };
}

/**
 * Ranked search over one reader's books, quotes and notes, a block of rows a step. An empty query
 * finds nothing, but leaves the blocks ready for the next.
 */
export const searchLibrary = (
  library: Searched,
  query: string,
  options: SearchOptions,
): Generator<void, SearchResult> =>
  searchBlocks(query, options, (entity) => blocksIn(library, entity));

/** The same among the books that the index of words leads to, by their indexed fields alone. */
export const searchIndexed = (
  books: readonly IndexedBook[],
  query: string,
  limit: number,
): Generator<void, SearchResult> =>
  searchBlocks(query, { limit, entities: ['book'] }, () => [blockOfIndexed(books)]);
