import { clip } from '@rafta/formats/importing';
import { foldedWords } from '@rafta/logic/text';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Database } from '../../../platform/db/database';
import { editions } from '../../../platform/db/tables/catalogue';
import { matchKey, type Query } from '../listing';
import { relevanceTo } from '../rank';
import { exactTerm, TURKISH_TERM } from './terms';

const MAX_MATCHES = 40;
const MAX_WORDS = 12;
const INDEXED_PREFIX_LENGTH = 4;

export type StoredEdition = Pick<typeof editions.$inferSelect, 'origin' | 'listing'>;

/** Terms are letters and digits only, so quoting them takes no escapes. */
async function idsWith(db: Database, whole: string[], starts: string[]): Promise<number[]> {
  const fts5 = [...whole.map((term) => `"${term}"`), ...starts.map((term) => `"${term}"*`)];
  const tsquery = [...whole.map((term) => `'${term}'`), ...starts.map((term) => `'${term}':*`)];
  const rows = await db.execute<{ id: number }>(
    db.engine === 'sqlite'
      ? sql`select rowid as id from edition_terms where edition_terms match ${fts5.join(' ')} limit ${MAX_MATCHES}`
      : sql`select id from editions where lexemes @@ ${tsquery.join(' & ')}::tsquery limit ${MAX_MATCHES}`,
  );
  return rows.map(({ id }) => id);
}

/** The first matches and, where there are more, the first Turkish ones too. */
async function firstIds(db: Database, whole: string[], starts: string[] = []): Promise<number[]> {
  const ids = await idsWith(db, whole, starts);
  return ids.length < MAX_MATCHES
    ? ids
    : [...(await idsWith(db, [...whole, TURKISH_TERM], starts)), ...ids];
}

/** Scoring every match of a common word is slow, so closer kinds of match are asked for first. */
async function idsForWords(db: Database, text: string, words: string[]): Promise<number[]> {
  const exact = await firstIds(db, [exactTerm(matchKey(text))]);
  if (exact.length >= MAX_MATCHES || words.length === 0) return exact;
  // Short beginnings have their own index. Where they leave few editions, every match is among those.
  const rough = await idsWith(
    db,
    [],
    words.map((word) => clip(word, INDEXED_PREFIX_LENGTH)),
  );
  if (rough.length < MAX_MATCHES) return [...exact, ...rough];
  const whole = await firstIds(db, words);
  return [...exact, ...whole, ...(whole.length < MAX_MATCHES ? await firstIds(db, [], words) : [])];
}

const selectEditions = (db: Database, wanted: SQL): Promise<StoredEdition[]> =>
  db.select({ origin: editions.origin, listing: editions.listing }).from(editions).where(wanted);

async function findByIsbn(db: Database, isbn: string): Promise<StoredEdition[]> {
  const own = await selectEditions(db, eq(editions.key, isbn));
  return own.length > 0
    ? own
    : selectEditions(db, inArray(editions.id, await idsWith(db, [isbn], [])));
}

export async function findEditions(db: Database, query: Query): Promise<StoredEdition[]> {
  if ('isbn' in query) return findByIsbn(db, query.isbn);
  // A lone letter is an initial or an unfinished word, and would match half of the catalogue.
  const words = uniq(foldedWords(query.words))
    .filter((word) => word.length > 1)
    .slice(0, MAX_WORDS);
  const held = await selectEditions(
    db,
    inArray(editions.id, uniq(await idsForWords(db, query.words, words))),
  );
  if (held.length >= MAX_MATCHES) return held;
  const relevanceOf = relevanceTo(words.join(' '));
  return held.filter(({ listing }) => relevanceOf(listing) > 0);
}
