import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { records } from '../../platform/db/tables/sync';
import type { ContentEncoding } from '../../platform/http/scope';
import { cursorAt, type Position, type Resumption } from './cursor';

const ROWS_PER_READ = 250;
const PAGES_AHEAD = 2;
const MAX_PAGES_KEPT = 8;
const PAGE_AHEAD_MS = 10_000;

const recordsAfter = preparedQuery((db) =>
  db
    .select({ sequence: records.sequence, body: records.body })
    .from(records)
    .where(
      and(
        eq(records.readerId, sql.placeholder('readerId')),
        gt(records.sequence, sql.placeholder('sequence')),
        or(isNull(records.deletedVersion), gt(records.sequence, sql.placeholder('floor'))),
      ),
    )
    .orderBy(records.sequence)
    .limit(ROWS_PER_READ)
    .prepare('records_after'),
);

export interface Page {
  /** The records' JSON, joined by commas. */
  json: Buffer;
  sequence: number;
  more: boolean;
  /** Its reply, compressed, as that would be if it ended with this text. */
  prepared?: { ending: string; bytes: Promise<Buffer | undefined> };
}

/** One device's pull. */
export interface Pull {
  db: Queries;
  readerId: string;
  /** A page ends with the record that takes it past this many characters. */
  size: number;
  encoding: ContentEncoding | undefined;
}

async function readRecords({ db, readerId, size }: Pull, from: Position): Promise<Page> {
  const bodies: string[] = [];
  let { sequence } = from;
  let more = true;
  while (more && size > 0) {
    const rows = await recordsAfter(db).execute({ readerId, sequence, floor: from.floor });
    for (const row of rows) {
      if (size <= 0) break;
      bodies.push(row.body);
      size -= row.body.length;
      sequence = row.sequence;
    }
    more = rows.length === ROWS_PER_READ || sequence < (rows.at(-1)?.sequence ?? 0);
  }
  return { json: Buffer.from(bodies.join()), sequence, more };
}

export const positionAfter = (from: Resumption, { sequence, more }: Page): Resumption => ({
  ...from,
  sequence: more ? sequence : Math.max(sequence, from.head),
});

/** What follows the records in a reply. */
export const endingOf = (
  position: Position,
  rest: { more: boolean } & Pick<Resumption, 'reset' | 'rolledBack'>,
): string => `],${JSON.stringify({ cursor: cursorAt(position), ...rest }).slice(1)}`;

export const replyOf = ({ json }: Page, ending: string): Buffer =>
  Buffer.concat([Buffer.from('{"records":['), json, Buffer.from(ending)]);

/** Made while a device takes in the pages before. A cursor holds the version, so any write outdates one. */
const pagesAhead = new LRUCache<string, Promise<Page | undefined>>({
  max: MAX_PAGES_KEPT,
  ttl: PAGE_AHEAD_MS,
  ttlAutopurge: true,
});

const keyOf = ({ readerId, size, encoding }: Pull, position: Position): string =>
  [readerId, cursorAt(position), size, encoding?.name].join(' ');

async function preparePage(pull: Pull, from: Resumption): Promise<Page> {
  // The timer lets the reply under way leave first.
  await delay(1);
  const page = await readRecords(pull, from);
  const ending = endingOf(positionAfter(from, page), { more: page.more });
  const bytes = pull.encoding?.encode(replyOf(page, ending)).catch(() => undefined);
  return { ...page, prepared: bytes && { ending, bytes } };
}

export async function prepareNextPages(pull: Pull, from: Resumption): Promise<void> {
  for (let count = 0; count < PAGES_AHEAD; count++) {
    const key = keyOf(pull, from);
    if (!pagesAhead.has(key))
      pagesAhead.set(
        key,
        preparePage(pull, from).catch(() => undefined),
      );
    const page = await pagesAhead.get(key);
    if (!page?.more) return;
    from = positionAfter(from, page);
  }
}

export async function readPage(pull: Pull, from: Position): Promise<Page> {
  const ahead = pagesAhead.get(keyOf(pull, from));
  pagesAhead.delete(keyOf(pull, from));
  return (await ahead) ?? readRecords(pull, from);
}
