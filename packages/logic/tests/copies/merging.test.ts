import { BOOK_STATUSES } from '@rafta/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldText } from '../../src/books';
import {
  bestToKeep,
  findDuplicates,
  followMerges,
  markAsSeparate,
  mergeBooks,
  survivorOf,
  unsettledDuplicates,
} from '../../src/copies';
import { newId } from '../../src/ids';
import { keepPdfPage, markPage } from '../../src/pdf';
import {
  changeStatus,
  enqueue,
  giveUp,
  isOpen,
  readsOf,
  reconcilePages,
  saveSession,
  updatePage,
} from '../../src/reading';
import { libraryOf } from '../../src/sync';
import { findLateWork, restore, trash, trashItems } from '../../src/trash';
import { NO_REVIEW, reviewOf, writeReview } from '../../src/writing';
import { finish, make, openDevice, TODAY, visible, WORDS } from './support';

const { zone } = TODAY;
const HUZUR = { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'] };
const ISBN = '9789754180084';

const duplicatesIn = (library) =>
  unsettledDuplicates(library, finish(findDuplicates(library.rows('book'))));

test.each([
  [true, { isbn: ISBN }, { title: 'HUZUR: roman', authors: [], isbn: '9754180083' }],
  [true, { isbn: ISBN }, { title: 'Huzur (Ciltli)', authors: ['Tanpınar, A. H.'] }],
  [true, { publisher: 'YKY' }, { publisher: 'Yapı Kredi Yayınları' }],
  [true, { publisher: 'Dergâh' }, { publisher: 'Dergah Yayınları', ownership: 'neverOwned' }],
  [false, { authors: [] }, { authors: [] }],
  [false, {}, { authors: ['Başka Biri'] }],
  [false, { isbn: ISBN }, { isbn: '9786053755111' }],
  [false, { publisher: 'Can Yayınları' }, { publisher: 'Dergâh Yayınları' }],
  [false, { translators: ['Nihal Yeğinobalı'] }, { translators: ['Tomris Uyar'] }],
  [false, { title: 'Tarih 1', isbn: ISBN }, { title: 'Tarih 2', isbn: ISBN }],
  [false, { isbn: ISBN }, { isbn: ISBN, format: 'ebook' }],
  [false, { isbn: ISBN }, { isbn: ISBN, ownership: 'sold' }],
])('likely duplicates is %s for %j and %j', (areLikely, ...copies) => {
  const library = libraryOf(copies.map((set) => make('book', { ...HUZUR, ...set })));
  expect(duplicatesIn(library)).toHaveLength(Number(areLikely));
});

test('real copies are asked about again only when another arrives', () => {
  const library = libraryOf([make('book', HUZUR), make('book', HUZUR)]);
  const [first] = library.rows('book');
  library.edit(markAsSeparate(library.rows('book')));
  expect(duplicatesIn(library)).toEqual([]);

  const third = make('book', HUZUR);
  library.edit([third]);
  expect(duplicatesIn(library)[0]).toHaveLength(3);
  library.edit(mergeBooks(library, third.entityId, first.id, WORDS));
  expect(duplicatesIn(library)).toEqual([]);
});

test('a read that both copies hold counts once, and a re-read stays one', () => {
  const [a, b] = [1, 2].map(() => make('book', { ...HUZUR, status: 'finished' }));
  const read = (book, finishedOn) =>
    make('read', { bookId: book.entityId, finished: true, finishedOn });
  const library = libraryOf([a, b, read(a, '2020'), read(b, '2020-05-01'), read(b, '2024-02')]);
  library.edit(mergeBooks(library, a.entityId, b.entityId, WORDS));
  const reads = readsOf(library, library.row('book', a.entityId), zone);
  expect(reads.map(({ finishedOn }) => finishedOn)).toEqual(['2020-05-01', '2024-02']);
});

test.each([0, 1])(
  'a read begun on one copy and finished on the other is one (%i stays)',
  (kept) => {
    const books = ['reading', 'finished'].map((status) => make('book', { ...HUZUR, status }));
    const ids = books.map(({ entityId }) => entityId);
    const library = libraryOf([
      ...books,
      make('read', { bookId: ids[0], startedOn: '2026-03-01' }),
      make('read', { bookId: ids[1], finished: true, finishedOn: '2026-04-10' }),
    ]);
    library.edit(mergeBooks(library, ids[kept], ids[1 - kept], WORDS));
    expect(readsOf(library, library.row('book', ids[kept]), zone)).toMatchObject([
      { startedOn: '2026-03-01', finishedOn: '2026-04-10' },
    ]);
  },
);

test('a merged copy that is restored and then deleted leads nowhere', () => {
  const [a, b] = [make('book', HUZUR), make('book', HUZUR)];
  const library = libraryOf([a, b]);
  library.edit(mergeBooks(library, a.entityId, b.entityId, WORDS));
  expect(survivorOf(library, b.entityId).id).toBe(a.entityId);
  library.edit(restore(library, [{ entity: 'book', id: b.entityId }], zone));
  library.edit(trash(library, 'book', b.entityId));
  expect(survivorOf(library, b.entityId)).toBeUndefined();
});

const dayAt = (step) => new Date(Date.UTC(2026, 0, 1 + step, 9));
const momentAt = (step) => ({ now: dayAt(step).getTime(), zone });
const dateAt = (step) => dayAt(step).toISOString().slice(0, 10);

const ACTIONS = {
  status: (library, bookId, n, step) =>
    changeStatus(library, bookId, BOOK_STATUSES[n % 4], { date: dateAt(step), zone }),
  page: (library, bookId, page, step) => updatePage(library, bookId, { page }, momentAt(step)),
  giveUp: (library, bookId, page, step) => giveUp(library, bookId, { page }, momentAt(step)),
  session(library, bookId, toPage, step) {
    const at = dayAt(step).toISOString();
    const times = { startedAt: at, endedAt: at, seconds: 60, utcOffset: 180, split: null };
    const session = { id: newId(), bookId, ...times, fromPage: 0, toPage };
    return saveSession(library, session, null, momentAt(step));
  },
  quote: (_, bookId, n) => [make('quote', { bookId, text: `Alıntı ${n % 3}` })],
  note: (_, bookId, n) => [make('note', { bookId, text: `Not ${n % 3}` })],
  review: (library, bookId, n, step) =>
    writeReview(
      library,
      { bookId, original: NO_REVIEW },
      { feeling: '', stars: n % 3 || null, text: n % 2 ? `Yorum ${n}.` : '' },
      dayAt(step).toISOString(),
    ),
  bookmark: (_, bookId, page) => markPage(bookId, page),
  pdf: (library, bookId, page) => keepPdfPage(library, bookId, page),
  photo: (_, bookId, n) => [make('bookPhoto', { bookId, coverUrl: `/photo/${n}` })],
  queue: (library, bookId, _, step) => enqueue(library, bookId, step),
  lend(library, bookId, _, step) {
    const state = library.count('loan') === 0 ? 'out' : 'returned';
    return [make('loan', { bookId, borrowerName: 'Ayşe', lentAt: dateAt(step), state })];
  },
};

const DETAILS = {
  publisher: fc.constantFrom('Dergâh', 'YKY'),
  year: fc.constantFrom(1949, 2004),
  pageCount: fc.constantFrom(300, 420),
  copyNote: fc.constantFrom('İthaflı', 'Sırtı kırık'),
  signed: fc.boolean(),
  translators: fc.subarray(['Erdağ Göknar', 'Maureen Freely']),
};
const anyCopy = fc.record(
  {
    ...DETAILS,
    tags: fc.subarray(['roman', 'imzalı', 'İstanbul']),
    series: fc.subarray([
      { name: 'Eserleri', number: '2' },
      { name: 'Klasikler', number: null },
    ]),
    coverUrl: fc.constantFrom('/cover/1', '/cover/2'),
    status: fc.constantFrom(...BOOK_STATUSES),
    shelf: fc.nat(1),
  },
  { requiredKeys: [] },
);
const anyStep = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(1), fc.nat(250));

async function twoCopies(copies, steps) {
  const room = make('room', { name: 'Salon' });
  const bookcase = make('bookcase', { roomId: room.entityId, name: 'Ceviz' });
  const shelves = [0, 1].map(() => make('shelf', { bookcaseId: bookcase.entityId }));
  const books = copies.map(({ shelf, ...set }) =>
    make('book', { ...HUZUR, ...set, shelfId: shelves[shelf]?.entityId ?? null }),
  );
  const device = await openDevice([room, bookcase, ...shelves, ...books]);
  const ids = books.map(({ entityId }) => entityId);
  for (const [step, [action, which, n]] of steps.entries()) {
    await device.save(ACTIONS[action](device.library, ids[which], n, step));
  }
  return { ...device, ids };
}

const valuesOf = (library, entity, field) => library.rows(entity).map((row) => row[field]);
const heldIn = (library) =>
  [
    ...['readingSession', 'bookmark', 'bookPhoto'].flatMap((kind) => valuesOf(library, kind, 'id')),
    ...['quote', 'note'].flatMap((kind) => valuesOf(library, kind, 'text')),
    ...['book', 'bookPhoto'].flatMap((kind) => valuesOf(library, kind, 'coverUrl')),
    ...['pdfPosition', 'queuedBook'].filter((kind) => library.count(kind) > 0),
    ...library.rows('loan').map(({ id, state }) => id + state),
    ...library
      .rows('book')
      .flatMap((book) => [
        ...book.tags,
        ...book.series,
        ...readsOf(library, book, zone).flatMap((read) => [read.finishedOn, read.gaveUpOn]),
      ]),
  ].filter(Boolean);

test('a merge loses nothing, leaves nothing to do, and can be undone', async () => {
  const story = async (copies, steps) => {
    const { library, save, undo, ids } = await twoCopies(copies, steps);
    const books = ids.map((id) => library.row('book', id));
    const reviews = ids.flatMap((id) => reviewOf(library, id) ?? []);
    const finishes = (book) => readsOf(library, book, zone).filter((read) => read.finished).length;
    const [before, held, finished] = [visible(library), heldIn(library), books.map(finishes)];
    const beingRead = books.filter(({ status }) => status === 'reading');

    const revisions = await save(mergeBooks(library, ids[0], ids[1], WORDS));
    const [kept, ...others] = library.rows('book');
    expect([kept.id, others]).toEqual([ids[0], []]);
    expect(heldIn(library)).toEqual(expect.arrayContaining(held));
    const notes = valuesOf(library, 'note', 'text').join('\n');
    for (const book of books) {
      for (const name of Object.keys(DETAILS)) {
        const text = fieldText(book, name);
        if (text && text !== fieldText(kept, name)) expect(notes).toContain(`${name}: ${text}`);
      }
      expect(`${kept.shelfId} ${notes}`).toContain(book.shelfId ?? '');
    }
    const written = `${WORDS.describeReview(reviewOf(library, kept.id) ?? NO_REVIEW)} ${notes}`;
    for (const { stars, text } of reviews) {
      expect(written).toContain(text);
      expect(written).toContain(stars ? `${stars} stars` : '');
    }

    expect(finishes(kept)).toBeGreaterThanOrEqual(Math.max(...finished));
    expect(finishes(kept)).toBeLessThanOrEqual(finished[0] + finished[1]);
    expect(readsOf(library, kept, zone).filter(isOpen).length).toBeLessThanOrEqual(1);
    // A later finish on the other copy ends an open read, which has a test of its own.
    const wasFinished = [kept, ...books].filter(({ status }) => status === 'finished').length > 1;
    if (beingRead.length > 0 && !wasFinished) {
      const currentPage = Math.max(...beingRead.map((book) => book.currentPage));
      expect(kept).toMatchObject({ status: 'reading', currentPage });
    }
    expect(reconcilePages(library, zone).filter(({ entity }) => entity === 'book')).toEqual([]);
    expect(followMerges(library, WORDS)).toEqual([]);
    expect(finish(findLateWork(library, trashItems(library)))).toEqual([]);

    await undo(revisions);
    expect(visible(library)).toEqual(before);
  };
  const steps = fc.array(anyStep, { maxLength: 24, size: 'max' });
  await fc.assert(fc.asyncProperty(fc.tuple(anyCopy, anyCopy), steps, story), {
    seed: 16,
    numRuns: 400,
  });
});

test('the owned copy stays by default, not a borrowed one entered earlier', () => {
  const library = libraryOf(
    ['borrowed', 'owned'].map((ownership) => make('book', { ...HUZUR, ownership })),
  );
  expect(bestToKeep(library, library.rows('book')).ownership).toBe('owned');
});
