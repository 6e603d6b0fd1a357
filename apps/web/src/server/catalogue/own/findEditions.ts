import { foldedWords } from '@rafta/logic/text';
import { eq, inArray, or, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Database } from '../../db/database';
import { editions } from '../../db/tables/catalogue';
import { nameKey, type Query } from '../listing';
import { exactTerm, TURKISH_TERM } from './terms';

const ENOUGH = 40;
const MOST_WORDS = 12;

export type Held = Pick<typeof editions.$inferSelect, 'origin' | 'listing'>;

/** Terms are letters and digits only, so quoting them takes no escapes. */
async function idsWith(db: Database, whole: string[], starts: string[]): Promise<number[]> {
  const fts5 = [...whole.map((term) => `"${term}"`), ...starts.map((term) => `"${term}"*`)];
  const tsquery = [...whole.map((term) => `'${term}'`), ...starts.map((term) => `'${term}':*`)];
  const rows = await db.execute<{ id: number }>(
    db.engine === 'sqlite'
      ? sql`select rowid as id from edition_terms where edition_terms match ${fts5.join(' ')} limit ${ENOUGH}`
      : sql`select id from editions where lexemes @@ ${tsquery.join(' & ')}::tsquery limit ${ENOUGH}`,
  );
  return rows.map(({ id }) => id);
}

/** The first matches and, where there are more, the first Turkish ones too. */
async function firstIds(db: Database, whole: string[], starts: string[] = []): Promise<number[]> {
  const ids = await idsWith(db, whole, starts);
  return ids.length < ENOUGH
    ? ids
    : [...(await idsWith(db, [...whole, TURKISH_TERM], starts)), ...ids];
}

/** Scoring every match of a common word is slow, so closer kinds of match are asked for first. */
async function idsForWords(db: Database, text: string): Promise<number[]> {
  const words = uniq(foldedWords(text)).slice(0, MOST_WORDS);
  // A lone letter is an initial or an unfinished word.
  const starts = words.filter((word) => word.length > 1);
  const ids = new Set(await firstIds(db, [exactTerm(nameKey(text))]));
  if (ids.size < ENOUGH) for (const id of await firstIds(db, words)) ids.add(id);
  if (ids.size < ENOUGH && starts.length > 0)
    for (const id of await firstIds(db, [], starts)) ids.add(id);
  return [...ids];
}

export async function findEditions(db: Database, query: Query): Promise<Held[]> {
  const wanted =
    'isbn' in query
      ? or(eq(editions.key, query.isbn), inArray(editions.id, await idsWith(db, [query.isbn], [])))
      : inArray(editions.id, await idsForWords(db, query.words));
  return db
    .select({ origin: editions.origin, listing: editions.listing })
    .from(editions)
    .where(wanted);
}
