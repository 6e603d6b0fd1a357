import { BOOK_STATUSES, WRITABLE_ENTITIES, kindOf, ROOM_OBJECT_TYPES } from '@rafta/types';
import fc from 'fast-check';
import { ArchiveWriter, planRestore } from '../src/archive';
import { atOnce } from '../src/files';
import { derivedId } from '@rafta/logic/ids';
import { openFile } from '../src/importing';

export async function archiveOf(library, covers = {}) {
  const writer = new ArchiveWriter();
  await writer.addRecords(library, '2027-01-07T18:00:00.000Z');
  for (const [bookId, bytes] of Object.entries(covers)) await writer.addCover(bookId, bytes);
  return writer.finish();
}

export async function restoringOf(library, bytes, plan = 'trial') {
  const { archive } = await openFile(await bytes);
  return atOnce(planRestore(library, archive, plan));
}

export const contentsOf = (library) =>
  new Map(WRITABLE_ENTITIES.flatMap((entity) => library.rows(entity).map((row) => [row.id, row])));

const words = fc
  .string({ unit: fc.constantFrom(...'aİş"\\,=😀', '\nx', ' y') })
  .map((text) => `ç${text}`);
const instant = fc.integer({ min: 1e12, max: 1.6e12 }).map((time) => new Date(time).toISOString());
const day = instant.map((text) => text.slice(0, 10));
const page = fc.integer({ min: 1, max: 900 });
const packedFrom = fc
  .tuple(fc.uuid({ version: 4 }), words, page)
  .map(([id, bookcaseName, position]) => ({
    packingId: id,
    position,
    bookcaseId: id,
    bookcaseName,
    shelfId: id,
    shelfNumber: 2,
    isBackRow: false,
  }));

const FIELDS = {
  room: { name: words, order: page },
  bookcase: { name: words, order: page, sortedBy: fc.constantFrom(null, 'author') },
  shelf: { label: words, order: page },
  book: {
    title: words,
    authors: fc.array(words),
    tags: fc.array(words),
    pageCount: fc.option(page),
    shelfOrder: page,
    packedFrom: fc.option(packedFrom),
    status: fc.constantFrom(...BOOK_STATUSES),
  },
  loan: { borrowerName: words, lentAt: day, dueAt: fc.option(day) },
  dismissal: { key: words, name: words },
  roomObject: { type: fc.constantFrom(...ROOM_OBJECT_TYPES), x: page.map((n) => n / 900) },
  read: { finishedOn: fc.option(day.map((date) => date.slice(0, 7))), finished: fc.boolean() },
  readingSession: { startedAt: instant, endedAt: instant, seconds: page, toPage: page },
  goal: { from: day, dailyMinutes: page },
  yearGoal: { year: fc.integer({ min: 2000, max: 2030 }), target: page },
  queuedBook: { order: page },
  earnedDay: { date: day, seconds: page },
  quote: { text: words, page: fc.option(page) },
  note: { text: words, createdAt: instant },
  review: { text: words, stars: fc.option(fc.integer({ min: 1, max: 5 })) },
  bookmark: { page, label: fc.option(words) },
  pdfPosition: { page },
  highlightLog: { sources: fc.array(words, { maxLength: 3 }) },
  bookPhoto: { createdAt: instant },
  savedFilter: { name: words, tag: fc.option(words), lent: fc.boolean() },
  wishItem: { title: words, url: fc.constant('https://shop.example/1'), price: fc.option(page) },
};

const someOf = (entity) =>
  fc.array(fc.tuple(fc.record(FIELDS[entity]), fc.nat()), { maxLength: 4 });

/** The edits of a small library that may hold any kind of record. */
export const anyLibrary = fc.tuple(...WRITABLE_ENTITIES.map(someOf)).map((drawn) => {
  const edits = new Map();
  WRITABLE_ENTITIES.forEach((entity, kind) => {
    const [parent] = kindOf(entity).references;
    const parents = [...edits.values()].filter((edit) => edit.entity === parent?.entity);
    if (parent?.onDelete === 'detach') parents.push({ entityId: null });
    if (parent && parents.length === 0) return;
    for (const [fields, pick] of drawn[kind]) {
      const parentId = parents[pick % parents.length]?.entityId;
      const once = {
        review: parentId,
        pdfPosition: parentId,
        queuedBook: parentId,
        goal: fields.from,
      }[entity];
      const entityId = derivedId(entity, once ?? String(edits.size));
      const set = { ...fields, ...(parent && { [parent.field]: parentId }) };
      edits.set(entityId, { entity, entityId, set });
    }
  });
  return [...edits.values()];
});
