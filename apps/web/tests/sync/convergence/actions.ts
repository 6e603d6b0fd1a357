// What a reader does, through the rules that the screens call. Each action is opened on what its
// device shows, and gives the plan that saving runs. A sync may come between the two.
import {
  chosenRows,
  DEFAULT_CHOICE,
  findHeader,
  importEdits,
  newImportRun,
  previewTable,
} from '@rafta/formats/importing';
import { atOnce } from '@rafta/formats/files';
import { editWish, wishFromShare } from '@rafta/logic/add';
import { bookFormSchema, bookFormValues, editBook } from '@rafta/logic/books';
import { newId } from '@rafta/logic/ids';
import { packedRows, packIntoNewBoxes, trashEmptiedBoxes, unpack } from '@rafta/logic/moving';
import { editLoan, openLoanOf, returnedOn } from '@rafta/logic/people';
import {
  changeStatus,
  deleteRead,
  deleteSession,
  dequeue,
  enqueue,
  giveUp,
  moveInQueue,
  saveSession,
  updatePage,
} from '@rafta/logic/reading';
import {
  addBooks,
  createBackRow,
  createBookcase,
  createPileOrBox,
  createRoom,
  locateRowsIn,
  moveBookcase,
  moveFurniture,
  moveShelf,
  placeBooks,
  renameFurniture,
  swapShelves,
  trashFurniture,
} from '@rafta/logic/shelving';
import { acceptPlan, planSort } from '@rafta/logic/sorting';
import { purge, restore, trash, trashItems } from '@rafta/logic/trash';
import { planUndo, undoEdits } from '@rafta/logic/undo';
import {
  NO_REVIEW,
  reviewIdOf,
  reviewOf,
  typedPassage,
  writePassage,
  writeReview,
} from '@rafta/logic/writing';

export const TODAY = { date: '2027-01-05', zone: 'UTC', now: Date.parse('2027-01-05T12:00:00Z') };
const FURNITURE = ['room', 'bookcase', 'shelf'];
const DELETABLE = 'room bookcase shelf book book book note note quote review loan wishItem'.split(
  ' ',
);

/** An older version lists only the kinds that it has. */
const trashOf = (library) =>
  trashItems({
    record: (entity, id) => library.record(entity, id),
    hiddenRows: (entity) => (library.model.kinds[entity] ? library.hiddenRows(entity) : []),
  });

/** An action on a random row of one of these kinds, if the device shows any. */
const onRow = (entities, open) => (reader) => {
  const entity = reader.oneOf(entities);
  const row = reader.anyRow(entity);
  return row && open({ ...reader, entity }, row);
};

function openPassage({ library, entity, word }, bookId, passage?) {
  const opening = {
    bookId,
    id: passage?.id,
    spareId: newId(),
    base: passage ? library.textStamp(entity, passage.id) : '',
    original: typedPassage(passage),
  };
  const plan = (now) => writePassage(now, entity, opening, { text: word(), page: null });
  return Object.assign(plan, { rewrites: opening.original.text });
}

export const ACTIONS = {
  furnish:
    ({ word, anyRow, oneOf }) =>
    (library) => {
      const room = oneOf([anyRow('room'), undefined]);
      const roomId = room?.id ?? newId();
      return [
        ...(room ? [] : createRoom(library, { id: roomId, name: word() })),
        ...createBookcase(library, { id: newId(), roomId, name: word(), shelfCount: 2 }),
      ];
    },

  rename: onRow(FURNITURE, ({ entity, word }, { id }) => {
    return () => renameFurniture(entity, id, word());
  }),

  addBackRow: onRow(
    ['shelf'],
    (_, { id }) =>
      (library) =>
        createBackRow(library, id),
  ),

  addPileOrBox: onRow(['room'], ({ word, oneOf }, { id: roomId }) => {
    const piece = { id: newId(), shelfId: newId(), roomId, kind: oneOf(['pile', 'box']) };
    return (library) => createPileOrBox(library, { ...piece, name: word() });
  }),

  moveFurniture: onRow(['shelf'], ({ anyRow, oneOf }, { id, bookcaseId }) => {
    const [other, room] = [anyRow('shelf'), anyRow('room')];
    return oneOf([
      (library) => moveFurniture(library, 'shelf', id, 0),
      (library) => moveFurniture(library, 'bookcase', bookcaseId, 0),
      (library) => moveBookcase(library, bookcaseId, room.id),
      (library) => moveShelf(library, id, other.bookcaseId),
      (library) => swapShelves(library, id, other.id),
    ]);
  }),

  sort: onRow(FURNITURE, ({ library, entity, oneOf }, { id }) => {
    const by = oneOf(['title', 'color']);
    const plan = atOnce(planSort(library, { piece: { entity, id }, by }));
    return () => acceptPlan(plan);
  }),

  pack: onRow(FURNITURE, ({ entity, word }, { id }) => (library) => {
    const rows = locateRowsIn(library, { entity, id });
    return packIntoNewBoxes(library, rows, { booksPerBox: 3, nameOf: word });
  }),

  unpack: onRow(['room'], (_, { id }) => (library) => {
    const boxes = locateRowsIn(library, { entity: 'room', id }).filter(
      ({ kind }) => kind === 'box',
    );
    const rows = packedRows(library, boxes).filter(({ shelfId }) => shelfId);
    const leaving = rows.flatMap(({ books }) => books);
    return [...unpack(library, rows), ...trashEmptiedBoxes(library, leaving)];
  }),

  /** A sheet that completes one of the reader's books, and adds another. */
  importSheet: onRow(['book'], ({ word, oneOf }, { title }) => (library) => {
    const table = findHeader([
      ['Title', 'Year', 'Status', 'Notes'],
      [title, '1949', oneOf(['', 'reading', 'read']), word()],
      [word(), '', '', ''],
    ]);
    const preview = atOnce(previewTable(library, table, {}));
    const context = {
      run: newImportRun(new Date()),
      sourceKeyAt: preview.sourceKeyAt,
      today: TODAY.date,
      words: {},
    };
    return [...importEdits(library, chosenRows(preview, DEFAULT_CHOICE), context)].flat();
  }),

  add:
    ({ word, anyRow }) =>
    (library) =>
      addBooks(library, [{ title: word(), pageCount: 460 }], anyRow('shelf')?.id ?? null),

  move: onRow(['book'], ({ anyRow, oneOf }, { id }) => {
    const shelfId = oneOf([anyRow('book').shelfId, anyRow('shelf')?.id ?? null]);
    return (library) => placeBooks(library, [id], shelfId, oneOf([0, 1, 1, 2]));
  }),

  describe: onRow(['book'], ({ library, word, oneOf }, book) => {
    const opened = bookFormValues(book);
    const typed = oneOf([
      { title: word() },
      { pageCount: oneOf(['46', '376', '460']) },
      'publisher' in library.model.kinds.book.schema.shape && { publisher: word() },
    ]);
    return (now) => editBook(now, book.id, opened, bookFormSchema().parse({ ...opened, ...typed }));
  }),

  setStatus: onRow(['book'], ({ oneOf }, { id }) => {
    return (library) => changeStatus(library, id, oneOf(['want', 'reading', 'finished']), TODAY);
  }),

  turnPage: onRow(['book'], ({ oneOf }, { id }) => {
    return (library) =>
      updatePage(library, id, { page: oneOf([30, 300, 400]), pageCount: null }, TODAY);
  }),

  logSession: onRow(['book'], ({ oneOf }, { id: bookId, currentPage: fromPage }) => {
    const session = {
      id: newId(),
      bookId,
      startedAt: '2027-01-05T10:00:00.000Z',
      endedAt: '2027-01-05T11:00:00.000Z',
      utcOffset: 0,
      seconds: 3600,
      split: null,
      fromPage,
      toPage: fromPage + oneOf([5, 20]),
    };
    return (library) => saveSession(library, session, null, TODAY);
  }),

  correctSession: onRow(['readingSession'], ({ oneOf }, session) =>
    oneOf([
      (library) => saveSession(library, { ...session, toPage: session.toPage + 3 }, null, TODAY),
      (library) => deleteSession(library, session.id, TODAY.zone),
    ]),
  ),

  endRead: onRow(['read'], ({ oneOf }, read) =>
    oneOf([
      (library) => giveUp(library, read.bookId, { page: 25 }, TODAY),
      (library) => deleteRead(library, read),
    ]),
  ),

  queue: onRow(['book', 'queuedBook'], ({ entity, oneOf }, { id, bookId }) => (library) => {
    if (entity === 'book') return enqueue(library, id, TODAY.now);
    return oneOf([moveInQueue(library, bookId, 0), dequeue(library, bookId)]);
  }),

  lendOrReturn: onRow(['book'], ({ word }, { id: bookId }) => (library) => {
    const loan = openLoanOf(library, bookId);
    if (loan) return [editLoan(loan.id, returnedOn(loan, TODAY.date))];
    return [editLoan(newId(), { bookId, borrowerName: word(), lentAt: TODAY.date })];
  }),

  write: onRow(['book'], (reader, { id }) => {
    const entity = reader.oneOf(
      ['note', 'quote'].filter((kind) => reader.library.model.kinds[kind]),
    );
    return openPassage({ ...reader, entity }, id);
  }),

  rewrite: onRow(['note', 'note', 'quote'], (reader, row) => openPassage(reader, row.bookId, row)),

  review: onRow(['book'], ({ library, word }, { id: bookId }) => {
    const original = reviewOf(library, bookId) ?? NO_REVIEW;
    const base = library.textStamp('review', reviewIdOf(library, bookId));
    const fields = { ...NO_REVIEW, text: word() };
    const plan = (now) =>
      writeReview(now, { bookId, base, original }, fields, new Date().toISOString());
    return Object.assign(plan, { rewrites: original.text });
  }),

  wish:
    ({ word, anyRow, oneOf }) =>
    (library) => {
      if (!library.model.kinds.wishItem) return [];
      const wish = oneOf([anyRow('wishItem'), undefined]);
      if (wish) return editWish(wish, { ...wish, title: word() });
      return [wishFromShare(library, { id: newId(), text: word(), receivedAt: Date.now() })];
    },

  trash: onRow(DELETABLE, ({ entity }, { id }) => {
    return (library) => (FURNITURE.includes(entity) ? trashFurniture : trash)(library, entity, id);
  }),

  restore({ library, anyOf }) {
    const item = anyOf(trashOf(library));
    return item && ((now) => restore(now, [item], TODAY.zone));
  },

  empty:
    ({ anyOf, oneOf }) =>
    (library) => {
      const items = trashOf(library);
      const chosen = items.length > 0 ? oneOf([items, [anyOf(items)]]) : [];
      return purge(library.model, library, chosen, { now: Date.now(), zone: TODAY.zone });
    },

  undo({ library, revisions }) {
    const { steps } = atOnce(planUndo(library, revisions.splice(0)));
    return (now) => undoEdits(now, steps);
  },
};
