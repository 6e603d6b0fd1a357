import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { range } from 'es-toolkit';
import type { Client, SignedInReader } from '../../harness/client';
import { pushEdits } from '../../harness/pushEdits';

const MAX_WRITES = 5000;

/** One reader who writes and notes what the server acknowledged. Nothing is ever sent twice. */
export class Ledger {
  readonly acknowledged = new Set<string>();

  constructor(private readonly reader: SignedInReader) {}

  /** A book and its note in one push, under one id. */
  async write(): Promise<void> {
    const id = randomUUID();
    await pushEdits(this.reader, [
      { entity: 'book', entityId: id, set: { title: id } },
      { entity: 'note', entityId: id, set: { bookId: id, text: id } },
    ]);
    this.acknowledged.add(id);
  }

  /** Fails as the first write that failed did. */
  async writeUntilFailure(): Promise<never> {
    for (let writes = 0; writes < MAX_WRITES; writes++) await this.write();
    throw new Error('No write failed.');
  }

  /** The server must hold every acknowledged push, and no half of any other. */
  async verify(expected = [...this.acknowledged]): Promise<void> {
    const [books, notes] = [new Set<unknown>(), new Set<unknown>()];
    for (let page = { cursor: FIRST_CURSOR, more: true }; page.more;) {
      const reply = await this.reader.call(pullRecords, { query: { cursor: page.cursor } });
      for (const { entity, fields } of reply.records) {
        if (entity === 'book') books.add(fields.title);
        else notes.add(fields.text);
      }
      page = reply;
    }
    const lost = expected.filter((id) => !books.has(id));
    assert.equal(lost.length, 0, `${lost.length} acknowledged pushes were lost.`);
    assert.deepEqual(notes, books, 'Half of a push was stored.');
  }
}

export const openLedgers = (client: Client, count: number): Promise<Ledger[]> =>
  Promise.all(
    range(count).map(async (number) => new Ledger(await client.signIn(`${number}@example.org`))),
  );

export const acknowledgedIn = (ledgers: Ledger[]): number =>
  ledgers.reduce((sum, { acknowledged }) => sum + acknowledged.size, 0);
