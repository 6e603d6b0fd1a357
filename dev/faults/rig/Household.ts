import assert from 'node:assert/strict';
import { ENTITIES, type Edit } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import type { Random } from '../../demo/random';
import type { Caller } from '../../harness/call';
import { SimulatedDevice } from '../../harness/simulatedDevice';

const contentsOf = ({ library }: SimulatedDevice): unknown =>
  ENTITIES.map((entity) => sortBy([...library.rows(entity)], ['id']));

/** One reader's devices, and what their library should hold whatever happens to the server. */
export class Household {
  readonly devices: SimulatedDevice[] = [];
  private readonly books = new Set<string>();
  private readonly bookOfNote = new Map<string, string>();

  constructor(private readonly random: Random) {}

  async addDevice(call: Caller): Promise<void> {
    this.devices.push(await new SimulatedDevice(call).start());
  }

  /** Adds a book, and edits or deletes one that other devices may be editing too. */
  async use(device: SimulatedDevice): Promise<void> {
    const { random } = this;
    const [added, noteId] = [random.id(), random.id()];
    const bookId = random.pick([added, ...[...device.library.rows('book')].map(({ id }) => id)]);
    const edits: Edit[] = [
      { entity: 'book', entityId: added, set: { title: added } },
      { entity: 'book', entityId: bookId, set: { currentPage: random.int(1, 500) } },
      { entity: 'note', entityId: noteId, set: { bookId, text: noteId } },
    ];
    this.books.add(added);
    this.bookOfNote.set(noteId, bookId);
    if (random.chance(15)) {
      edits.push({ entity: 'book', entityId: bookId, delete: true });
      this.books.delete(bookId);
    }
    await device.save(edits);
  }

  /** After two turns each, one to send and one to hear the others, all must hold the same. */
  async verify(): Promise<number> {
    for (const device of [...this.devices, ...this.devices]) assert.ok(await device.sync());
    const notes = [...this.bookOfNote].flatMap(([id, book]) => (this.books.has(book) ? id : []));
    const [first] = this.devices.map(contentsOf);
    for (const device of this.devices) {
      const held = (entity: 'book' | 'note'): Set<string> =>
        new Set([...device.library.rows(entity)].map(({ id }) => id));
      assert.deepEqual(held('book'), this.books);
      assert.deepEqual(held('note'), new Set(notes));
      assert.deepEqual(contentsOf(device), first);
      assert.equal(device.replica.queue.hasUnsent, false);
    }
    return this.books.size;
  }
}
