import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSavedFilter, filterBooks, countValues, MYSELF, savedFilters } from '../src/books';
import { handTo, planBulkEdit, setField } from '../src/bulk';
import { housemateWishesFor, ownershipVerdict } from '../src/collection';
import { followMerges, mergeBooks } from '../src/copies';
import {
  answerTwins,
  findTwinCopies,
  isClaimedByOther,
  keepRoomsApart,
  planRoomJoin,
  twinRooms,
  unsettledTwins,
} from '../src/home';
import { newId } from '../src/ids';
import { locate, orderedBooks, orderedShelves } from '../src/shelving';
import { libraryOf, listRefusals, stampEdits } from '../src/sync';
import { trash } from '../src/trash';
import { asCreated, planUndo } from '../src/undo';
import { finish, make, openDevice, TODAY, visible, WORDS } from './copies/support';
import { pull } from './support/pull';

const AYSE = newId();
const NO_LOCKS = () => false;
const OPTIONS = { ...WORDS, isLocked: NO_LOCKS };
const HUZUR = { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'], pageCount: 400 };

/** A household in which the reader and Ayşe have each entered Huzur. */
function household(own = {}, hers = {}) {
  const [mine, theirs] = [
    make('book', { ...HUZUR, ...own }),
    make('book', { ...HUZUR, ownerId: AYSE, ...hers }),
  ];
  const library = libraryOf([mine]);
  pull(library, { entity: 'housemate', entityId: AYSE, set: { nickname: 'ayse' } }, theirs);
  const twins = () => unsettledTwins(library, finish(findTwinCopies(library.rows('book'))));
  return { library, twins, mine: mine.entityId, theirs: theirs.entityId };
}

const setOn = (entityId, set) => ({ entity: 'book', entityId, set });

describe('rooms of one name', () => {
  /** Each bookcase is its name and its shelves: a label, the titles on it, and those behind them. */
  function room(name, bookcases) {
    const edits = [make('room', { name })];
    const add = (entity, set) => edits[edits.push(make(entity, set)) - 1].entityId;
    const fill = (shelfId, titles) =>
      titles.forEach((title, shelfOrder) => add('book', { title, shelfId, shelfOrder }));
    for (const [name, shelves] of bookcases) {
      const bookcaseId = add('bookcase', { roomId: edits[0].entityId, name });
      shelves.forEach(([label, titles, behind], order) => {
        const shelfId = add('shelf', { bookcaseId, label, order });
        fill(shelfId, titles);
        if (behind) fill(add('shelf', { bookcaseId, order, behindId: shelfId }), behind);
      });
    }
    return edits;
  }

  function join(library, isLocked = NO_LOCKS) {
    const plan = planRoomJoin(library, twinRooms(library)[0], isLocked);
    const edits = plan.steps.flatMap((step) => {
      const some = step(library);
      library.edit(some);
      return some;
    });
    return { ...plan, edits };
  }

  it('join shelf by shelf, by label first and then from the top', () => {
    const library = libraryOf([
      ...room('Salon', [
        [
          'Pencere yanı',
          [
            ['', ['A']],
            ['Şiir', ['B']],
            ['Tarih', ['C']],
          ],
        ],
      ]),
      ...room('SALON', [
        [
          'pencere yani',
          [
            ['', ['D']],
            ['Tarih', ['E']],
            ['Şiir', ['F']],
          ],
        ],
      ]),
    ]);
    join(library);
    expect([library.count('room'), library.count('bookcase')]).toEqual([1, 1]);
    const titles = orderedShelves(library, library.rows('bookcase')[0].id).map(({ id }) =>
      orderedBooks(library, id)
        .map(({ title }) => title)
        .sort()
        .join(''),
    );
    expect(titles.sort()).toEqual(['AD', 'BF', 'CE']);
  });

  it.each([
    [['A'], 1],
    [['B'], 1],
    [['A', 'B'], 2],
  ])('move no locked book: with %j locked, bookcases come to %i', (locked, bookcases) => {
    const library = libraryOf(
      ['A', 'B'].flatMap((title) => room('Salon', [['Ceviz', [['', [title]]]]])),
    );
    const isLocked = (id) => locked.includes(library.row('book', id)?.title);
    const { edits, sideBySide } = join(library, isLocked);
    expect(edits.filter(({ entityId }) => isLocked(entityId))).toEqual([]);
    expect([library.count('room'), library.count('bookcase')]).toEqual([1, bookcases]);
    expect(sideBySide).toHaveLength(bookcases - 1);
  });

  it('are not asked about again once kept apart, until a third appears', () => {
    const library = libraryOf([...room('Yatak odası', []), ...room('Yatak odası', [])]);
    library.edit(keepRoomsApart(twinRooms(library)[0]));
    expect(twinRooms(library)).toEqual([]);
    library.edit(room('Yatak odası', []));
    expect(twinRooms(library)).toHaveLength(1);
  });

  it('leave every book on a shelf, and part again by undo', async () => {
    const titles = fc.array(fc.constant('Kitap'), { maxLength: 2 });
    const shelf = fc.tuple(
      fc.constantFrom('', '', 'Şiir', 'Roman'),
      titles,
      fc.option(titles, { freq: 2 }),
    );
    const bookcase = fc.tuple(fc.constantFrom('Ceviz', 'Beyaz'), fc.array(shelf, { maxLength: 3 }));
    const bookcases = fc.array(bookcase, { maxLength: 3 });
    const property = fc.asyncProperty(bookcases, bookcases, async (mine, theirs) => {
      const { library, save, undo } = await openDevice([
        ...room('Salon', mine),
        ...room('Salon', theirs),
      ]);
      const before = visible(library);
      const revisions = [];
      for (const step of planRoomJoin(library, twinRooms(library)[0], NO_LOCKS).steps)
        revisions.push(...(await save(step(library))));
      expect(library.count('room')).toBe(1);
      expect(library.rows('book').filter(({ id }) => !locate(library, id))).toEqual([]);
      await undo(revisions);
      expect(visible(library)).toEqual(before);
    });
    await fc.assert(property, { seed: 20, numRuns: 60 });
  });
});

describe('a book that two members entered', () => {
  it('takes the reader’s reading and writing to the housemate’s entry', () => {
    const { library, twins, mine, theirs } = household({
      status: 'reading',
      currentPage: 120,
      ownership: 'borrowed',
    });
    library.edit([make('note', { bookId: mine, text: 'Mümtaz' })]);
    library.edit(answerTwins(library, twins().open[0], 'theirs', OPTIONS));
    expect(library.rows('book')).toMatchObject([
      { id: theirs, ownerId: AYSE, ownership: 'owned', status: 'reading', currentPage: 120 },
    ]);
    expect(library.children('note', theirs).map(({ text }) => text)).toContain('Mümtaz');
  });

  it('waits for the housemate when the reader calls it their own', () => {
    const { library, twins, mine, theirs } = household();
    library.edit(answerTwins(library, twins().open[0], 'mine', OPTIONS));
    expect(twins()).toMatchObject({ open: [], waiting: [{ own: { id: mine } }] });
    pull(library, setOn(theirs, { twinClaim: { bookId: mine, isSameCopy: true } }));
    expect(twins().open.map(isClaimedByOther)).toEqual([true]);
    pull(library, setOn(theirs, { twinClaim: { bookId: mine, isSameCopy: false } }));
    expect(twins()).toEqual({ open: [], waiting: [] });
  });

  it('can be called two copies while locked, and nothing else', () => {
    const { library, twins } = household();
    const answer = (word) =>
      answerTwins(library, twins().open[0], word, { ...WORDS, isLocked: () => true });
    expect([answer('mine'), answer('theirs')]).toEqual([null, null]);
    library.edit(answer('two'));
    expect(twins()).toEqual({ open: [], waiting: [] });
  });

  it('is not offered if the reader hides theirs', () => {
    expect(household({ onlyMe: true }).twins().open).toEqual([]);
  });

  const leftByMerge = (mergedInto) => ({
    ownerId: null,
    ownership: 'neverOwned',
    keptAt: '2027-03-02T10:00:00.000Z',
    mergedInto,
  });

  it('passes on the reader’s work in the entry that the housemate merged away', () => {
    const { library, mine, theirs } = household(
      {},
      { status: 'reading', currentPage: 30, year: 1949 },
    );
    library.edit([make('quote', { bookId: theirs, text: 'İhsan' })]);
    pull(library, setOn(theirs, leftByMerge(mine)));
    library.edit(followMerges(library, WORDS));
    expect(library.rows('book')).toMatchObject([
      { id: mine, ownership: 'owned', status: 'reading', currentPage: 30 },
    ]);
    expect([library.count('quote', mine), library.count('note')]).toEqual([1, 0]);
    expect(followMerges(library, WORDS)).toEqual([]);
  });

  it('comes back on one side only, when each merged their entry into the other’s', () => {
    for (let round = 0; round < 10; round++) {
      const { library, mine, theirs } = household({ status: 'finished' });
      library.edit(mergeBooks(library, theirs, mine, WORDS));
      pull(library, setOn(theirs, leftByMerge(mine)));
      library.edit(followMerges(library, WORDS));
      library.edit(followMerges(library, WORDS));
      const id = mine < theirs ? mine : theirs;
      expect(library.rows('book')).toMatchObject([{ id, status: 'finished' }]);
    }
  });
});

describe('a housemate’s book', () => {
  it.each([
    ['deleting', (library, { id }) => trash(library, 'book', id)],
    ['selling', setField({ ownership: 'sold' }, TODAY)],
    ['handing over', handTo(newId())],
  ])('is left out of %s', (_, edit) => {
    const { library, mine, theirs } = household();
    expect(planBulkEdit(library, [mine, theirs], edit)).toMatchObject({
      changed: 1,
      notOwn: 1,
      edits: [{ entityId: mine }],
    });
  });

  it('takes other bulk edits', () => {
    const { library, mine, theirs } = household();
    expect(planBulkEdit(library, [mine, theirs], setField({ year: 1949 }, TODAY)).changed).toBe(2);
  });

  it('is neither merged away nor deleted by an undo', () => {
    const { library, mine, theirs } = household();
    expect(mergeBooks(library, mine, theirs, WORDS)).toEqual([]);
    expect(finish(planUndo(library, [asCreated(library.record('book', theirs))])).steps).toEqual(
      [],
    );
  });

  it('is found by its owner, in a saved filter that goes when they do', () => {
    const { library, mine, theirs } = household();
    const idsOf = (filter) =>
      filterBooks(library, library.rows('book'), filter).map(({ id }) => id);
    library.edit(createSavedFilter({ id: newId(), name: 'Ayşe', filter: { owner: AYSE } }));
    expect([idsOf({ owner: MYSELF }), idsOf(savedFilters(library)[0].filter)]).toEqual([
      [mine],
      [theirs],
    ]);
    pull(library, { entity: 'housemate', entityId: AYSE }, { entity: 'book', entityId: theirs });
    expect(savedFilters(library)).toEqual([]);
    expect(countValues(library, library.rows('book'), 'owner').size).toBe(0);
  });

  it('follows the reader’s own copy in a verdict, beside a wish that is shown', () => {
    const { library, mine, theirs } = household();
    pull(library, make('housemateWish', { housemateId: AYSE, title: 'Beş Şehir', isbn: null }));
    expect(ownershipVerdict(library, HUZUR).copies.map(({ id }) => id)).toEqual([mine, theirs]);
    expect(housemateWishesFor(library, { ...HUZUR, title: 'BEŞ ŞEHİR' })).toHaveLength(1);
    expect(housemateWishesFor(library, HUZUR)).toEqual([]);
  });

  it('is refused by their plan, not the reader’s', () => {
    const { library, mine, theirs } = household();
    const notes = stampEdits(
      [mine, theirs].map((bookId) => make('note', { bookId, text: 'Not' })),
      1,
    );
    const causes = listRefusals(
      library,
      notes.map((change) => ({ change, refused: 'book_locked' })),
    );
    expect(causes.map(({ code }) => code)).toEqual(['book_locked', 'housemate_plan']);
  });
});
