import { normalIsbn } from '@rafta/logic/isbn';
import { isOwnersCopy } from '@rafta/logic/plans';
import { isLive } from '@rafta/sync';
import { and, countDistinct, eq, gte, inArray, isNull, sql } from 'drizzle-orm';
import { countBy, maxBy } from 'es-toolkit';
import type { Database } from '../../../platform/db/database';
import { copiesRead, editions, ownedCopies } from '../../../platform/db/tables/catalogue';
import { yieldToRequests } from '../../../platform/jobs/yieldToRequests';
import type { Job } from '../../../platform/context';
import { MINUTE } from '../../../platform/services/clock';
import { findRecords } from '../../sync/storedRecords';
import { matchKey, toListing, type Listing } from '../listing';
import { booksAfter, type StoredBook } from '../../sync/booksAfter';
import { changedLibraries } from './changedLibraries';
import { storeEditions } from './storeEditions';

const MIN_READERS = 5;
/** So that nothing which one or two readers typed is shown to the rest. */
const MIN_READERS_PER_DETAIL = 3;
const MAX_READERS_SAMPLED = 50;
const MAX_LIBRARIES_PER_RUN = 500;

type Copy = StoredBook['fields'];

function mostCommon<Name extends keyof Copy>(
  copies: Copy[],
  name: Name,
  atLeast = MIN_READERS_PER_DETAIL,
): Copy[Name] | undefined {
  const given = copies.map((copy) => copy[name]).filter((value) => String(value ?? ''));
  const votes = countBy(given, String);
  const votesFor = (value: unknown): number => votes[String(value)] ?? 0;
  const value = maxBy(given, votesFor);
  return votesFor(value) >= atLeast ? value : undefined;
}

async function agreedListing(
  db: Database,
  { isbn, titleKey }: { isbn: string; titleKey: string },
): Promise<Listing | null> {
  const owners = await db
    .select({ readerId: ownedCopies.readerId, bookId: sql<string>`min(${ownedCopies.bookId})` })
    .from(ownedCopies)
    .where(and(eq(ownedCopies.isbn, isbn), eq(ownedCopies.titleKey, titleKey)))
    .groupBy(ownedCopies.readerId)
    .limit(MAX_READERS_SAMPLED);
  const books = await Promise.all(
    owners.map(({ readerId, bookId }) => findRecords(db, readerId, 'book', [bookId])),
  );
  const copies = books
    .flat()
    .filter(isLive)
    .map(({ fields }) => fields as Copy);
  return toListing({
    isbns: [isbn],
    title: mostCommon(copies, 'title', 1),
    authors: mostCommon(copies, 'authors'),
    translators: mostCommon(copies, 'translators'),
    publisher: mostCommon(copies, 'publisher'),
    year: mostCommon(copies, 'year'),
    language: mostCommon(copies, 'language'),
    pageCount: mostCommon(copies, 'pageCount'),
    subjects: mostCommon(copies, 'topics'),
  });
}

async function learnFrom(db: Database, readerId: string, books: StoredBook[]): Promise<void> {
  const copies = books.flatMap(({ id, fields }) => {
    if (fields.trashedAt || !isOwnersCopy(fields)) return [];
    const [isbn, titleKey] = [normalIsbn(fields.isbn ?? ''), matchKey(fields.title ?? '')];
    // A scanned book goes by its number until it has a title.
    return isbn && titleKey && normalIsbn(titleKey) !== isbn
      ? { readerId, bookId: id, isbn, titleKey }
      : [];
  });
  await db.transaction(async (tx) => {
    const ids = books.map(({ id }) => id);
    await tx
      .delete(ownedCopies)
      .where(and(eq(ownedCopies.readerId, readerId), inArray(ownedCopies.bookId, ids)));
    if (copies.length > 0) await tx.insert(ownedCopies).values(copies);
  });

  const agreed = await db
    .select({ isbn: ownedCopies.isbn, titleKey: ownedCopies.titleKey })
    .from(ownedCopies)
    .leftJoin(editions, eq(editions.key, ownedCopies.isbn))
    .where(
      and(
        inArray(
          ownedCopies.isbn,
          copies.map(({ isbn }) => isbn),
        ),
        isNull(editions.id),
      ),
    )
    .groupBy(ownedCopies.isbn, ownedCopies.titleKey)
    .having(gte(countDistinct(ownedCopies.readerId), MIN_READERS));
  for (const edition of agreed) {
    await yieldToRequests();
    const listing = await agreedListing(db, edition);
    if (listing) await storeEditions(db, 'readers', [listing]);
  }
}

/** An edition that no source knows enters the catalogue once five of its owners agree on its title. */
export const learnEditions: Job = {
  name: 'learn-editions',
  everyMs: 5 * MINUTE,
  async run({ db }) {
    let learnt = 0;
    for await (const { readerId, sequence, read } of changedLibraries(db)) {
      for await (const books of booksAfter(db, readerId, read))
        await learnFrom(db, readerId, books);
      await db
        .insert(copiesRead)
        .values({ readerId, sequence })
        .onConflictDoUpdate({ target: copiesRead.readerId, set: { sequence } });
      if (++learnt === MAX_LIBRARIES_PER_RUN) return;
    }
  },
};
