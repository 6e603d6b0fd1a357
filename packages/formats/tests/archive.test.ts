import { WRITABLE_ENTITIES, kindOf, spineKeyOf } from '@rafta/types';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { derivedId, newId } from '@rafta/logic/ids';
import { locate } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { trash, trashItems } from '@rafta/logic/trash';
import { FORMAT_VERSION } from '../src/archive/format';
import { anyLibrary, archiveOf, contentsOf, restoringOf } from './archives';
import { fixture, importInto, titled, undo } from './support';

async function restore(library, bytes, plan) {
  const restoring = await restoringOf(library, bytes, plan);
  library.edit(restoring.groups.flat());
  return restoring;
}

const book = (title, set) => ({ entity: 'book', entityId: newId(), set: { title, ...set } });
const about = ({ entityId: bookId }, entity, set, entityId = newId()) => ({
  entity,
  entityId,
  set: { bookId, ...set },
});
const deletion = ({ entity, entityId }) => ({ entity, entityId, delete: true });
const titles = (library) => library.rows('book').map(({ title }) => title);

test('the made-up libraries hold every kind of record', () => {
  const made = fc.sample(anyLibrary, { seed: 9, numRuns: 20 }).flat();
  expect(new Set(made.map(({ entity }) => entity))).toEqual(new Set(WRITABLE_ENTITIES));
});

test('an archive restores to the same library, and a second time adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, async (edits) => {
      const [original, copy] = [libraryOf(edits), libraryOf()];
      await restore(copy, archiveOf(original));
      expect(contentsOf(copy)).toEqual(contentsOf(original));
      expect((await restore(copy, archiveOf(original))).groups).toEqual([]);
    }),
    { seed: 9, numRuns: 40 },
  );
});

test('what was deleted comes back, however often, with derived ids still derived', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, fc.infiniteStream(fc.boolean()), async (edits, coin) => {
      const library = libraryOf(edits);
      const bytes = await archiveOf(library);
      const census = () => [
        library.count('book', null),
        ...WRITABLE_ENTITIES.map((e) => library.count(e)),
      ];
      const before = census();
      for (let round = 0; round < 3; round++) {
        for (const entity of ['note', 'book', 'shelf', 'room', 'wishItem']) {
          const doomed = library.rows(entity).filter(() => coin.next().value);
          library.edit(doomed.map(({ id }) => deletion({ entity, entityId: id })));
        }
        await restore(library, bytes);
        expect(census()).toEqual(before);
        expect((await restore(library, bytes)).groups).toEqual([]);
      }
      for (const entity of ['review', 'pdfPosition', 'goal']) {
        for (const row of library.rows(entity)) {
          expect(row.id).toBe(
            derivedId(entity, kindOf(entity).references.length ? row.bookId : row.from),
          );
        }
      }
    }),
    { seed: 9, numRuns: 25 },
  );
});

test('an archive leaves out the trash, and takes what it holds out of the trash', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, fc.infiniteStream(fc.boolean()), async (edits, coin) => {
      const [library, copy] = [libraryOf(edits), libraryOf()];
      const [bytes, before] = [await archiveOf(library), contentsOf(library)];
      const kinds = ['note', 'review', 'book', 'shelf', 'room', 'wishItem'];
      for (const entity of kinds) {
        const doomed = library.rows(entity).filter(() => coin.next().value);
        library.edit(doomed.flatMap(({ id }) => trash(library, entity, id)));
      }
      await restore(copy, archiveOf(library));
      for (const entity of kinds) expect(copy.count(entity)).toBe(library.count(entity));

      await restore(library, bytes);
      expect([contentsOf(library), trashItems(library)]).toEqual([before, []]);
    }),
    { seed: 9, numRuns: 15 },
  );
});

test('restoring merges: nothing here is erased, and no archived word is lost', async () => {
  const [a, b, c] = [book('A'), book('B', { publisher: 'Can' }), book('C')];
  const note = about(b, 'note', { text: 'İlk hâli' });
  const review = about(b, 'review', { text: 'Sevdim', stars: 4 });
  const bytes = await archiveOf(libraryOf([b, c, note, review]));
  const library = libraryOf([a, b, note, review]);
  library.edit([
    { ...b, set: { title: 'B, düzeltilmiş', publisher: null } },
    { ...note, set: { text: 'Son hâli' } },
    { ...review, set: { text: '', stars: null } },
  ]);
  await restore(library, bytes);
  await restore(library, bytes);
  expect(titles(library)).toEqual(['A', 'B, düzeltilmiş', 'C']);
  expect(library.row('book', b.entityId).publisher).toBe('Can');
  expect(library.rows('note').map(({ text }) => text)).toEqual(['Son hâli', 'İlk hâli']);
  expect(library.rows('review')).toMatchObject([{ text: 'Sevdim', stars: 4 }]);
});

test('a finished book that gets its page count back stands at its last page', async () => {
  const counted = book('Huzur', { pageCount: 413 });
  const library = libraryOf([{ ...counted, set: { title: 'Huzur', status: 'finished' } }]);
  await restore(library, archiveOf(libraryOf([counted])));
  expect(library.rows('book')).toMatchObject([{ pageCount: 413, currentPage: 413 }]);
});

test('minutes count once when a deleted book’s sessions return', async () => {
  const read = book('Huzur');
  const times = { startedAt: '2026-05-01T10:00:00Z', endedAt: '2026-05-01T10:30:00Z' };
  const session = about(read, 'readingSession', { ...times, seconds: 1800 });
  const library = libraryOf([read, session]);
  const withBook = await archiveOf(library);
  const set = { date: '2026-05-01', seconds: 1800, sessionId: session.entityId };
  library.edit([{ entity: 'earnedDay', entityId: newId(), set }, deletion(read)]);
  const withoutBook = await archiveOf(library);
  for (const target of [library, libraryOf()]) {
    await restore(target, withBook);
    await restore(target, withoutBook);
    expect([target.count('readingSession'), target.count('earnedDay')]).toEqual([1, 0]);
  }
});

test('a free reader gets the earliest books that fit, and the rest with Pro', async () => {
  const books = [...'ABCDEFG'].map((title) => book(title));
  const notes = books.map((one) => about(one, 'note', { text: 'Not' }));
  const bytes = await archiveOf(libraryOf([...books, ...notes]));
  const library = libraryOf([book('Mine')]);
  expect((await restore(library, bytes, 'free')).booksWithheld).toBe(3);
  expect([titles(library).join(''), library.count('note')]).toEqual(['MineABCD', 4]);
  await restore(library, bytes);
  expect([library.count('book'), library.count('note')]).toEqual([8, 7]);
});

test('covers travel as pictures, and a loan keeps its borrower’s name but not the link', async () => {
  const lent = book('Huzur', { coverUrl: '/api/media/old' });
  const links = { circleId: newId(), borrowerUserId: newId() };
  const loan = about(lent, 'loan', { borrowerName: 'deniz', lentAt: '2026-01-05', ...links });
  const picture = Uint8Array.of(1, 2, 3);
  const library = libraryOf();
  const bytes = await archiveOf(libraryOf([lent, loan]), { [lent.entityId]: picture });
  const { covers } = await restore(library, bytes);
  expect(unzipSync(bytes)[covers[0].name]).toEqual(picture);
  expect(library.row('book', covers[0].id).coverUrl).toBeNull();
  expect(library.rows('loan')).toMatchObject([{ borrowerName: 'deniz', borrowerUserId: null }]);
});

test('a copy’s photo travels as a cover does', async () => {
  const [signed, id] = [book('Huzur'), newId()];
  const set = { bookId: signed.entityId, coverUrl: '/api/media/old' };
  const picture = strToU8('inscription');
  const source = libraryOf([signed, { entity: 'bookPhoto', entityId: id, set }]);
  const bytes = await archiveOf(source, { [id]: picture });
  const library = libraryOf();
  const { covers } = await restore(library, bytes);
  expect(covers.map((cover) => [cover.id, unzipSync(bytes)[cover.name]])).toEqual([[id, picture]]);
  expect(library.children('bookPhoto', signed.entityId)).toMatchObject([{ id, coverUrl: null }]);
  expect((await restore(source, bytes)).covers).toEqual([]);
});

test('a photographed spine travels beside its book’s cover', async () => {
  const spineShape = { aspect: 0.12, height: 1 };
  const huzur = book('Huzur');
  const set = { ...huzur.set, spineShape, spineUrl: '/api/media/old' };
  const source = libraryOf([{ ...huzur, set }]);
  const pictures = {
    [huzur.entityId]: strToU8('cover'),
    [spineKeyOf(huzur.entityId)]: strToU8('spine'),
  };
  const bytes = await archiveOf(source, pictures);
  const library = libraryOf();
  const { covers } = await restore(library, bytes);
  expect(covers.map(({ id, name }) => [id, unzipSync(bytes)[name]])).toEqual(
    Object.entries(pictures),
  );
  expect(library.rows('book')).toMatchObject([{ spineShape, spineUrl: null }]);
});

test('an archive of version 2 opens with its copy details and photo', async () => {
  const library = libraryOf();
  const { covers } = await restore(library, fixture('version-2.zip'));
  expect(library.rows('book')).toMatchObject([
    {
      series: [{ name: 'Sözlükler', number: '1–2' }],
      printedYear: '1317 H.',
      ownership: 'sold',
      price: 12.5,
      currency: 'EUR',
    },
  ]);
  expect(covers).toMatchObject([{ id: library.rows('bookPhoto')[0].id }]);
});

test('an archive of version 1 opens with all that it held', async () => {
  const library = libraryOf();
  const bytes = fixture('version-1.zip');
  await restore(library, bytes);
  const { counts } = JSON.parse(strFromU8(unzipSync(bytes)['rafta.json']));
  expect(Object.keys(counts)).toHaveLength(16);
  for (const [entity, count] of Object.entries(counts)) expect(library.count(entity)).toBe(count);
});

const sound = await archiveOf(libraryOf([book('Huzur')]));
function altered(name, alter) {
  const entries = unzipSync(sound);
  return zipSync({ ...entries, [name]: strToU8(alter(strFromU8(entries[name]))) });
}

/** Makes the zip's last entry claim to unpack to ten bytes. */
function understated(zip) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(10, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

/** An uncompressed archive with a cover, in which the last such text starts with another letter. */
async function misspelt(text) {
  const held = book('Huzur');
  const packed = await archiveOf(libraryOf([held]), { [held.entityId]: strToU8('picture') });
  const bytes = Buffer.from(zipSync(unzipSync(packed), { level: 0 }));
  bytes.write('X', bytes.lastIndexOf(text));
  return bytes;
}

const BOOKS = 'records/book/1.json';
const swollen = () => altered(BOOKS, (json) => json.padEnd(3e6));
test.each([
  ['cut short', () => sound.subarray(0, sound.length - 30), 'file_cut_short'],
  ['missing records', () => altered(BOOKS, () => '[]'), 'file_cut_short'],
  [
    'with a broken record',
    () => altered(BOOKS, (json) => json.replace('Huzur', '')),
    'file_cut_short',
  ],
  [
    'from a later version',
    () =>
      altered('rafta.json', (json) =>
        json.replace(`: ${FORMAT_VERSION},`, `: ${FORMAT_VERSION + 1},`),
      ),
    'archive_too_new',
  ],
  ['with one letter changed', () => misspelt('Huzur'), 'file_cut_short'],
  ['with a damaged cover', () => misspelt('picture'), 'file_cut_short'],
  ['with a cover’s name damaged', () => misspelt('covers/'), 'file_cut_short'],
  ['that unpacks to too much', swollen, 'archive_too_large'],
  ['that understates its size', () => understated(swollen()), 'file_cut_short'],
])('an archive %s is refused whole', async (_, bytes, code) => {
  await expect(restoringOf(libraryOf(), bytes())).rejects.toMatchObject({ code });
});

const HOME = `Title,Author,ISBN,Location,Date read,Rating,Notes,Lent to
Huzur,Tanpınar,9789754180084,"Salon, Ceviz, 2, back row",2020-03-05,5,Dedemden,Deniz
Yaban,Yakup Kadri,,"Salon, Ceviz, 3",,,,`;

async function imported(file) {
  const library = libraryOf();
  return [library, await importInto(library, file)];
}

test('a book that was added separately is completed, and its furniture is not doubled', async () => {
  const [[original], [library]] = [
    await imported(HOME),
    await imported(
      'Title,Author,Status,Notes,Location\nHUZUR,Tanpınar,read,Dedemden,\nKar,Pamuk,,,"salon, ceviz, 2"',
    ),
  ];
  expect(await restore(library, archiveOf(original))).toMatchObject({ booksMatched: 1 });
  expect(titles(library)).toEqual(['HUZUR', 'Kar', 'Yaban']);
  const { id, isbn } = titled(library, 'HUZUR');
  expect([isbn, locate(library, id)]).toMatchObject([
    '9789754180084',
    { kind: 'backRow', shelfNumber: 2 },
  ]);
  expect(library.rows('read')).toMatchObject([{ bookId: id, finishedOn: '2020-03-05' }]);
  const counts = ['room', 'bookcase', 'shelf', 'note', 'review', 'loan'].map((kind) =>
    library.count(kind),
  );
  expect(counts).toEqual([1, 1, 4, 1, 1, 1]);
  expect((await restore(library, archiveOf(original))).groups).toEqual([]);
});

test('a book that was deleted and added again gets its notes back, and stays one book', async () => {
  const [library, run] = await imported(HOME);
  const bytes = await archiveOf(library);
  undo(library, run);
  await importInto(library, 'Title,Author\nHuzur,Tanpınar');
  await restore(library, bytes);
  expect(titles(library).sort()).toEqual(['Huzur', 'Yaban']);
  expect(library.rows('note')).toMatchObject([{ text: 'Dedemden' }]);
  expect((await restore(library, bytes)).groups).toEqual([]);
});
