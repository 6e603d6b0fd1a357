import { expect, test } from 'vitest';
import { countListedBooks, goneBooks, parseBookField } from '../../src/books';
import {
  changeTags,
  finishUndated,
  isMixed,
  lendTo,
  numberSeries,
  planBulkEdit,
  setField,
  setStatus,
} from '../../src/bulk';
import { partWith, takeBack } from '../../src/copies';
import { enqueue, readsOf, upNext } from '../../src/reading';
import { make, openDevice, TODAY, visible } from './support';

async function withBooks(...sets) {
  const room = make('room', { name: 'Salon' });
  const bookcase = make('bookcase', { roomId: room.entityId, name: 'Ceviz' });
  const shelf = make('shelf', { bookcaseId: bookcase.entityId });
  const made = sets.map((set) => make('book', { title: 'Cilt', shelfId: shelf.entityId, ...set }));
  const device = await openDevice([room, bookcase, shelf, ...made]);
  const { library, save, undo } = device;
  const ids = made.map(({ entityId }) => entityId);
  const books = () => ids.map((id) => library.row('book', id));
  /** Also checks that one undo takes all of it back. */
  async function apply(edit) {
    const before = visible(library);
    await undo(await save(planBulkEdit(library, ids, edit).edits));
    expect(visible(library)).toEqual(before);
    const { edits, ...counts } = planBulkEdit(library, ids, edit);
    await save(edits);
    return counts;
  }
  return { ...device, ids, books, apply, shelfId: shelf.entityId };
}

const loanOf = (bookId) => make('loan', { bookId, borrowerName: 'Ayşe', lentAt: '2027-01-05' });

test('a field is set with its companion, only where it differs', async () => {
  const { books, apply } = await withBooks({ status: 'finished' }, { pageCount: 90 }, {});
  expect([isMixed(books(), 'pageCount'), isMixed(books(), 'tags')]).toEqual([true, false]);
  await apply(setField(parseBookField('pageCount', 'xvi+320').set, TODAY));
  expect(books()[0]).toMatchObject({ pagination: 'xvi+320', currentPage: books()[0].pageCount });
  expect(isMixed(books(), 'pageCount')).toBe(false);
  expect(await apply(setField({ publisher: null }, TODAY))).toEqual({
    changed: 0,
    leftOut: 0,
    notOwn: 0,
  });
});

test('tags are added and removed, and a book with no room is left out', async () => {
  const full = Array.from({ length: 100 }, (_, nth) => `etiket ${nth}`);
  const { books, apply } = await withBooks({ tags: ['Şiir', 'eski'] }, {}, { tags: full });
  expect(await apply(changeTags(['şiir'], ['eski']))).toEqual({
    changed: 2,
    leftOut: 1,
    notOwn: 0,
  });
  expect(books().map(({ tags }) => tags)).toEqual([['Şiir'], ['şiir'], full]);
});

test('numbering replaces the number in that series, and keeps the others', async () => {
  const classics = { name: 'Klasikler', number: '40' };
  const { ids, books, apply } = await withBooks(
    { series: [classics, { name: 'dune', number: '9' }] },
    { series: [classics] },
  );
  await apply(numberSeries(ids, 'Dune', 3));
  expect(books().map(({ series }) => series)).toEqual([
    [classics, { name: 'Dune', number: '3' }],
    [{ name: 'Dune', number: '4' }, classics],
  ]);
});

test('statuses follow the reading rules, and an old finish has no date', async () => {
  const { library, books, apply } = await withBooks({ pageCount: 200 }, { status: 'finished' });
  const reads = () => books().map((book) => readsOf(library, book, TODAY.zone));
  expect(await apply(finishUndated(TODAY))).toMatchObject({ changed: 1 });
  await apply(setStatus('reading', TODAY));
  const again = [
    { finished: true, finishedOn: null },
    { startedOn: TODAY.date, finished: false },
  ];
  expect(reads()).toMatchObject([again, again]);
});

test('lending leaves out what is lent already or is not at home', async () => {
  const { library, ids, save, apply } = await withBooks({}, {}, { format: 'ebook' });
  await save([loanOf(ids[0])]);
  const counts = await apply(lendTo({ borrowerName: 'Can', lentAt: TODAY.date }));
  expect(counts).toEqual({ changed: 1, leftOut: 2, notOwn: 0 });
  expect(library.rows('loan').map(({ state }) => state)).toEqual(['out', 'out']);
});

test('parting ends a loan, a read and a place in Up next, and can be taken back', async () => {
  const { library, ids, books, save, apply, shelfId } = await withBooks({ status: 'reading' }, {});
  await save([loanOf(ids[1]), make('note', { bookId: ids[0], text: 'Kalsın' })]);
  await save(enqueue(library, ids[1], 1));
  await apply(setField({ ownership: 'sold' }, TODAY));
  expect(books()[0]).toMatchObject({ status: 'paused', shelfId: null, partedOn: TODAY.date });
  expect(library.rows('loan')).toMatchObject([{ state: 'returned', returnedAt: TODAY.date }]);
  expect([upNext(library), countListedBooks(library), library.count('note')]).toEqual([[], 0, 1]);

  await save(takeBack(books()[0]));
  expect(books()[0]).toMatchObject({ ownership: 'owned', shelfId, partedOn: null });
});

test('a borrowed book is given back with its read, unlike one that was never here', async () => {
  const { library, ids, books, save } = await withBooks(
    { ownership: 'borrowed', status: 'reading' },
    { ownership: 'neverOwned' },
  );
  const parting = { ownership: 'neverOwned', partedOn: '2027-03-01', partedTo: null };
  await save(partWith(library, ids[0], { ...parting, finished: true }, TODAY));
  expect(goneBooks(library)).toEqual([books()[0]]);
  expect(library.rows('read')).toMatchObject([{ finishedOn: '2027-03-01' }]);
  await save(takeBack(books()[0]));
  expect(books()[0]).toMatchObject({ ownership: 'borrowed', status: 'finished' });
});
