import { inArray, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Database } from '../../../platform/db/database';
import { editions } from '../../../platform/db/tables/catalogue';
import { digest } from '../../../platform/digest';
import type { Listing } from '../listing';
import { filledFrom, imprintKey } from '../merge';
import type { StoredEdition } from './findEditions';
import { termsOf } from './terms';

const TRUST: Record<StoredEdition['origin'], number> = { operator: 2, source: 1, readers: 0 };

const keyOf = (listing: Listing): string => listing.isbns[0] ?? digest(imprintKey(listing));

function combined(arriving: StoredEdition, held: StoredEdition | undefined): StoredEdition {
  if (!held) return arriving;
  const [first, second] =
    TRUST[arriving.origin] >= TRUST[held.origin] ? [arriving, held] : [held, arriving];
  return { origin: first.origin, listing: filledFrom(first.listing, second.listing) };
}

/** Upserts editions. The more trusted origin wins, and the newer among equals. */
export function storeEditions(
  db: Database,
  origin: StoredEdition['origin'],
  listings: readonly Listing[],
): Promise<void> {
  return db.transaction(async (tx) => {
    const stored = await tx
      .select({ key: editions.key, origin: editions.origin, listing: editions.listing })
      .from(editions)
      .where(inArray(editions.key, listings.map(keyOf)));
    const held = new Map(stored.map(({ key, ...edition }) => [key, edition]));
    const next = new Map<string, StoredEdition>();
    for (const listing of listings) {
      const key = keyOf(listing);
      next.set(key, combined({ origin, listing }, next.get(key) ?? held.get(key)));
    }
    const rows = [...next]
      .filter(([key, edition]) => !isEqual(edition, held.get(key)))
      // Servers that lock rows in one order cannot deadlock.
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([key, edition]) => [
        key,
        edition.origin,
        termsOf(edition.listing),
        JSON.stringify(edition.listing),
      ]);
    if (rows.length === 0) return;

    // As one JSON value, since building a statement of thousands of values costs more than running it.
    const each = sql.raw(db.engine === 'sqlite' ? 'json_each' : 'jsonb_array_elements');
    await tx.execute(sql`insert into editions (key, origin, terms, listing)
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from ${each}(${JSON.stringify(rows)}) where true
      on conflict (key) do update
      set origin = excluded.origin, terms = excluded.terms, listing = excluded.listing`);
  });
}
