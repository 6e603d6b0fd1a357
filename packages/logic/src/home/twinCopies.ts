import type { Book, Edit } from '@rafta/types';
import { groupBy, partition } from 'es-toolkit';
import { isAtHand } from '../books';
import { dismissSuggestion } from '../collection';
import { areLentApart, findDuplicates, mergeBooks, type MergeOptions } from '../copies';
import type { Library } from '../library';
import { isMine } from '../plans';

/** The reader's entry and a housemate's, which may be for one copy. */
export interface TwinCopies {
  own: Book;
  other: Book;
}

export type TwinAnswer = 'mine' | 'theirs' | 'two';

/** Pairs each of the reader's entries with at most one of each housemate's. Works in short steps. */
export function* findTwinCopies(books: readonly Book[]): Generator<void, TwinCopies[]> {
  const groups = yield* findDuplicates(books.filter((book) => isAtHand(book) && !book.onlyMe));
  return groups.flatMap((group) => {
    const [mine, others] = partition(group, isMine);
    return Object.values(groupBy(others, ({ ownerId }) => ownerId ?? '')).flatMap((theirs) =>
      theirs.flatMap((other, nth) => (mine[nth] ? { own: mine[nth], other } : [])),
    );
  });
}

const twoKey = ({ own, other }: TwinCopies): string => `twoCopies/${own.id}/${other.id}`;

const claimOf = (book: Book, twin: Book): Book['twinClaim'] =>
  book.twinClaim?.bookId === twin.id ? book.twinClaim : null;

/** Whether the housemate has said that it is one copy, and theirs. */
export const isClaimedByOther = ({ own, other }: TwinCopies): boolean =>
  claimOf(other, own)?.isSameCopy === true;

/** The pairs as they stand now: those to ask the reader about, and those that wait for a housemate. */
export function unsettledTwins(
  library: Library,
  found: readonly TwinCopies[],
): Record<'open' | 'waiting', TwinCopies[]> {
  const dismissed = new Set(library.rows('dismissal').map(({ key }) => key));
  const unsettled = found.flatMap((pair) => {
    const [own, other] = [library.row('book', pair.own.id), library.row('book', pair.other.id)];
    if (!own || !other || !isMine(own) || isMine(other) || dismissed.has(twoKey(pair))) return [];
    return claimOf(other, own)?.isSameCopy === false ? [] : { own, other };
  });
  const [waiting, open] = partition(
    unsettled,
    (pair) => Boolean(claimOf(pair.own, pair.other)?.isSameCopy) && !isClaimedByOther(pair),
  );
  return { open, waiting };
}

/**
 * Only its owner merges an entry away, so "mine" leaves a claim for the housemate to agree to. Null
 * where a lock or two open loans stand in the way.
 */
export function answerTwins(
  library: Library,
  pair: TwinCopies,
  answer: TwinAnswer,
  { isLocked, ...options }: MergeOptions & { isLocked: (bookId: string) => boolean },
): Edit[] | null {
  const { own, other } = pair;
  const twinClaim = { bookId: other.id, isSameCopy: answer === 'mine' };
  const claim: Edit = { entity: 'book', entityId: own.id, set: { twinClaim } };
  if (answer === 'two') {
    const dismissal = dismissSuggestion({ key: twoKey(pair), name: own.title });
    return isLocked(own.id) ? [dismissal] : [claim, dismissal];
  }
  if (isLocked(own.id) || isLocked(other.id) || areLentApart(library, [own, other])) return null;
  return answer === 'mine' ? [claim] : mergeBooks(library, other.id, own.id, options);
}
