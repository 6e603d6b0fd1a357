import {
  defineModel,
  FutureStampLimit,
  PurgeGuard,
  stampEdits as stampEditsOf,
  type AdmissionPolicy,
  type KindPolicy,
  type Model,
} from '@rafta/sync';
import {
  changeSchema,
  field,
  kindOf,
  RECORD_KINDS,
  type Change,
  type Edit,
  type Entity,
  type RefusalCode,
  type Row,
} from '@rafta/types';
import { mapValues } from 'es-toolkit';
import { AddedAtOrder, bookPolicy } from '../books/syncPolicy';
import { OwnerRule } from '../household';
import { derivedId, newId } from '../ids';
import type { Library } from '../library';
import { loanPolicy } from '../people/loanPolicy';
import { BookQuota, lapseOf, type Added, type PlanTerms, type QuotaEdit } from '../plans';
import { readPolicy, sessionPolicy } from '../reading/syncPolicy';
import { reviewPolicy, writingPolicy } from '../writing/syncPolicy';

type Policies = AdmissionPolicy<Entity, RefusalCode>[];

const KIND_POLICIES: Partial<Record<Entity, KindPolicy<Entity>>> = {
  bookcase: { fieldGroups: [['roomId', 'order']] },
  shelf: { fieldGroups: [['bookcaseId', 'order']] },
  book: bookPolicy,
  loan: loanPolicy,
  roomObject: { fieldGroups: [['x', 'depth']] },
  read: readPolicy,
  readingSession: sessionPolicy,
  yearGoal: { fieldGroups: [['unit', 'target']] },
  quote: writingPolicy,
  note: writingPolicy,
  review: reviewPolicy,
  wishItem: { fieldGroups: [['price', 'currency']] },
};

/** In any kind, fields with these names fill themselves. */
function automaticTimes(entity: Entity): KindPolicy<Entity> {
  const { shape } = kindOf(entity).schema;
  return {
    ...('createdAt' in shape && { createdAtField: 'createdAt' }),
    ...('updatedAt' in shape && { updatedAtField: 'updatedAt' }),
  };
}

/** Rafta's kinds of record and how they merge, for phone and server alike. */
export const SYNC_MODEL: Model<Entity> = defineModel<Entity>({
  kinds: RECORD_KINDS,
  policies: mapValues(RECORD_KINDS, (_, entity) => ({
    ...automaticTimes(entity),
    ...KIND_POLICIES[entity],
  })),
  changeSchema,
  idSchema: field.id,
  newId,
  derivedId,
});

export const stampEdits = (edits: readonly Edit[], firstTime: number): Change[] =>
  stampEditsOf(SYNC_MODEL, edits, firstTime);

/** The server also counts the books that this housemate hides. */
function housemateQuota(
  library: Library,
  housemate: Row<'housemate'>,
  edits: readonly QuotaEdit[],
  now: number,
): BookQuota {
  const { id, openBookIds } = housemate;
  const open = openBookIds.flatMap((bookId) => library.row('book', bookId) ?? []);
  const getsBooks = edits.some(({ set }) => set?.ownerId === id);
  const books = getsBooks ? library.rows('book').filter(({ ownerId }) => ownerId === id) : open;
  return new BookQuota(
    { lapsedAt: lapseOf(housemate, now), inGrace: false },
    books.length,
    open,
    id,
  );
}

/** What a device holds its own edits to. `lapsedAt` is when Pro ended, or null while in force. */
export const devicePolicies =
  (lapsedAt: number | null, now = Date.now()) =>
  (library: Library, edits: readonly QuotaEdit[]): Policies => {
    const ids = lapsedAt === null ? [] : library.firstBooks(BookQuota.earliestNeeded(edits));
    const earliest = ids.flatMap((id) => library.row('book', id) ?? []);
    const housemates = library.rows('housemate');
    return [
      new OwnerRule(housemates.map(({ id }) => id)),
      new BookQuota({ lapsedAt, inGrace: false }, library.ownBookCount(), earliest),
      ...housemates.map((housemate) => housemateQuota(library, housemate, edits, now)),
    ];
  };

/** What the server stores for a reader between pushes. Times are epoch milliseconds. */
interface LibraryCounters {
  bookCount: number;
  latestStampAt: number;
  latestAddedAt: number;
  /** The latest stamp that the pushing device's changes have got. */
  senderStampAt?: number;
}

/** What the server holds one push to. `counters` gives their values after the changes so far. */
export function serverPolicies(
  terms: PlanTerms & { now: number },
  stored: LibraryCounters,
  earliestBooks: Added[],
  housemateQuotas: readonly BookQuota[] = [],
): { policies: Policies; counters: () => Required<LibraryCounters> } {
  const stamps = new FutureStampLimit<Entity>(
    terms.now,
    stored.latestStampAt,
    stored.senderStampAt,
  );
  const order = new AddedAtOrder(stored.latestAddedAt);
  const quota = new BookQuota(terms, stored.bookCount, earliestBooks);
  const owners = new OwnerRule(housemateQuotas.map(({ ownerId }) => ownerId));
  return {
    // The stamp is corrected first, since the others read it.
    policies: [stamps, owners, order, new PurgeGuard(SYNC_MODEL), quota, ...housemateQuotas],
    counters: () => ({
      bookCount: quota.bookCount,
      latestStampAt: stamps.latestStampAt,
      latestAddedAt: order.latestAddedAt,
      senderStampAt: stamps.senderStampAt,
    }),
  };
}
