import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  compareShelf,
  copiesScanned,
  findsInShop,
  joinParts,
  likelyRow,
  makeShelfMove,
  movesFor,
  needsMove,
  shapeOf,
  shiftCorners,
  shopCandidates,
  unseenAt,
} from '../src/checking';
import { derivedId as id } from '../src/ids';
import { orderedBooks, spineOf } from '../src/shelving';
import { libraryOf } from '../src/sync';
import { create, libraryWith, volume } from './collection/support';
import { bookcaseWith, finish, lend, put, shelved, titlesOn } from './support/shelved';

const SHELF = id('oak0');
const box = (x, y, width, height) => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

/** One sighting a letter. A letter that is no book's title is an unknown spine. */
const sightings = (library, titles, partId = 'part') =>
  [...titles].map((title, index) => ({
    key: `${partId}/${index}`,
    bookId: library.rows('book').find((book) => book.title === title)?.id ?? null,
    text: title,
    appearances: [{ partId, outline: box(40 * index, 0, 40, 400) }],
  }));

const home = (rows, ...more) =>
  libraryOf([put('room', 'salon', { name: 'Salon' }), ...bookcaseWith('oak', rows), ...more]);
const titlesOf = (books) => books.map(({ title }) => title).join('');
const kindsOf = (library, seen) =>
  compareShelf(library, SHELF, seen).findings.map(({ kind }) => kind);

function apply(library, seen) {
  for (const move of movesFor(compareShelf(library, SHELF, seen).findings)) {
    library.edit(makeShelfMove(library, SHELF, move));
  }
}

describe('comparing a shelf', () => {
  test('each spine gets its finding, and the unseen keep their places', () => {
    const library = home(['ABCDEFG', 'XY'], put('book', 'U', { title: 'U' }), lend(id('oak0/5')));
    const seen = sightings(library, 'EAX?BUDG');
    const { notSeen, lent } = compareShelf(library, SHELF, seen);
    expect(kindsOf(library, seen).join(' ')).toBe(
      'moved inPlace otherShelf unknown inPlace unplaced inPlace inPlace',
    );
    expect([titlesOf(notSeen), titlesOf(lent)]).toEqual(['C', 'F']);
    apply(library, seen);
    expect(titlesOn(library, 'oak0', 'oak1')).toEqual(['EAXBUCDFG', 'Y']);
  });

  test('once applied, the record agrees with what was seen and nothing else has changed', () => {
    const letters = [...'ABCDEFGHXYZUV'];
    fc.assert(
      fc.property(fc.shuffledSubarray([...letters, '?', '!']), (titles) => {
        const library = home(
          ['ABCDEFGH', 'XYZ'],
          ...[...'UV'].map((title) => put('book', title, { title })),
        );
        const unseen = () =>
          [SHELF, id('oak1'), null].map((shelfId) =>
            titlesOf(orderedBooks(library, shelfId).filter(({ title }) => !titles.includes(title))),
          );
        const before = unseen();
        const seen = sightings(library, titles);
        apply(library, seen);
        expect(compareShelf(library, SHELF, seen).findings.filter(needsMove)).toEqual([]);
        expect(unseen()).toEqual(before);
      }),
      { seed: 18, numRuns: 100 },
    );
  });

  test('an unknown spine is offered the unseen books that the record has there', () => {
    const library = shelved('ABCDEF');
    const seen = sightings(library, 'B?E');
    expect(titlesOf(unseenAt(compareShelf(library, SHELF, seen), seen[1].key))).toBe('CD');
  });

  test('a back row that shows behind stays there, unless the reader says otherwise', () => {
    const library = home(['AB', 'X'], put('shelf', 'oak1', { behindId: SHELF }));
    const [a, x, b] = sightings(library, 'AXB');
    apply(library, [a, x, b]);
    expect(titlesOn(library, 'oak0', 'oak1')).toEqual(['AB', 'X']);
    apply(library, [a, { ...x, isCertain: true }, b]);
    expect(titlesOn(library, 'oak0', 'oak1')).toEqual(['AXB', '']);
  });

  test('order counts neither in a box, nor for a book that is only said to be there', () => {
    const boxed = home(['ABC'], put('bookcase', 'oak', { kind: 'box' }));
    expect(kindsOf(boxed, sightings(boxed, 'CBA'))).not.toContain('moved');
    const library = shelved('ABC', 'X');
    const seen = sightings(library, 'BCXA').map((one, index) => ({
      ...one,
      isUnordered: index > 1,
    }));
    apply(library, seen);
    expect(titlesOn(library, 'oak0')).toEqual(['ABCX']);
  });

  test('a book seen twice is another copy, or else unknown', () => {
    const copy = { title: 'A', authors: ['Oğuz Atay'] };
    const library = shelved([copy, 'B'], [copy]);
    expect(kindsOf(library, sightings(library, 'ABAA'))).toEqual([
      'inPlace',
      'inPlace',
      'otherShelf',
      'unknown',
    ]);
  });

  test('the reader’s choice takes a book from the spine that was matched to it', () => {
    const library = shelved('AB');
    const [a, b] = sightings(library, 'AB');
    expect(kindsOf(library, [a, { ...b, bookId: a.bookId, isCertain: true }])).toEqual([
      'unknown',
      'inPlace',
    ]);
  });

  test('a barcode is the shelf’s own copy, then an Unplaced one, and a lent one last', () => {
    const isbn = '9789754180084';
    const library = home(
      [
        [
          { title: 'L', isbn },
          { title: 'A', isbn },
        ],
        [{ title: 'X', isbn }],
      ],
      put('book', 'U', { title: 'U', isbn }),
      put('book', 'S', { title: 'S', isbn, ownership: 'sold' }),
      lend(id('oak0/0')),
    );
    expect(titlesOf(copiesScanned(library, SHELF, isbn))).toBe('AUXL');
  });
});

describe('a shelf in parts', () => {
  const library = shelved('ABCDEFGHIJKL');
  const joined = (...parts) =>
    joinParts(parts.map((titles, index) => sightings(library, titles, `part${index}`)))
      .map(({ text }) => text)
      .join('');

  test.each([
    [['ABC', 'DEF'], 'ABCDEF'],
    [['ABCD', 'CDEF', 'FGH'], 'ABCDEFGH'],
    [['AB?D', '?D?F'], 'AB?D?F'],
    [['ABC?', 'CDE'], 'ABCDE'],
    [['DEFG', 'ABCDE'], 'ABCDEFG'],
    [['ABC', 'ABC'], 'ABC'],
    [['ABCD', 'EBFG'], 'ABCDEBFG'],
  ])('%j is %s', (parts, whole) => expect(joined(...parts)).toBe(whole));

  test('any two parts that cover the shelf give each book once', () => {
    const all = 'ABCDEFGHIJKL';
    for (const end of range(1, 13)) {
      for (const start of range(end + 1))
        expect(joined(all.slice(0, end), all.slice(start))).toBe(all);
    }
  });

  test('a spine is cut from the photo whose edge it does not stand at', () => {
    const seen = joinParts([sightings(library, 'ABC', 'left'), sightings(library, 'BCD', 'right')]);
    expect(seen.map(({ appearances }) => appearances[0].partId)).toEqual([
      'left',
      'left',
      'right',
      'right',
    ]);
  });

  test('of two shelves in a photo, the one with the expected books is meant', () => {
    const row = (number, count, isExpected) =>
      range(count).map(() => ({ row: number, isExpected }));
    expect(likelyRow([...row(0, 12, false), ...row(1, 6, true)])).toBe(1);
    expect(likelyRow([...row(0, 2, false), ...row(1, 9, false)])).toBe(1);
  });
});

describe('a real spine', () => {
  test('has its own proportions and colour, until the drawn one is chosen', () => {
    const drawn = { id: id('huzur'), title: 'Huzur', pageCount: 400, coverColor: null };
    const spineShape = shapeOf(box(0, 100, 80, 400), [box(80, 0, 30, 500)]);
    expect(spineShape).toEqual({ aspect: 0.2, height: 0.8 });
    const book = { ...drawn, spineShape, spineColor: '#102030' };
    expect(spineOf(book)).toMatchObject({
      height: 101,
      color: '#102030',
      photo: { coverUrl: null },
    });
    expect(spineOf({ ...book, spineDrawn: true })).toEqual(spineOf(drawn));
  });

  test('keeps its corners in the photo and in order, however they are dragged', () => {
    const far = fc.integer({ min: -2000, max: 2000 });
    const drags = fc.array(fc.tuple(fc.nat(3), far, far));
    fc.assert(
      fc.property(drags, (moves) => {
        const corners = moves.reduce(
          (outline, [corner, x, y]) =>
            shiftCorners(outline, [corner], { x, y }, { width: 800, height: 600 }),
          box(100, 100, 40, 400),
        );
        const [a, b, c, d] = corners;
        return (
          a.x < b.x &&
          d.x < c.x &&
          a.y < d.y &&
          b.y < c.y &&
          corners.every(({ x, y }) => x >= 0 && x <= 800 && y >= 0 && y <= 600)
        );
      }),
      { seed: 18 },
    );
  });
});

describe('a shop’s shelf', () => {
  function marks(library, ...spines) {
    const candidates = shopCandidates(library);
    const seen = spines.map(([text, title]) => ({
      text,
      match: candidates.find((one) => one.title === title) ?? null,
    }));
    return finish(findsInShop(library, seen)).map(
      ({ work, verdict }) => `${work.title}: ${verdict.kind}`,
    );
  }

  test('marks what is owned, wished for or once owned, and nothing else', () => {
    const library = libraryWith({ title: 'Huzur' }, { title: 'Kar', ownership: 'sold' });
    library.edit([create('wishItem', { title: 'Beş Şehir', url: '' })]);
    expect(
      marks(library, ['HUZUR', 'Huzur'], ['BES SEHIR', 'Beş Şehir'], ['KAR', 'Kar'], ['EMMA']),
    ).toEqual(['Huzur: sameWork', 'Beş Şehir: wished', 'Kar: onceOwned']);
  });

  test('tells a missing volume by its printed number, even if it matched an owned one', () => {
    const library = libraryWith(volume('İnce Memed', '1'), volume('İnce Memed', '3'));
    expect(
      marks(
        library,
        ['INCE MEMED 1 Yasar Kemal', 'İnce Memed 1'],
        ['INCE MEMED 2 Yasar Kemal', 'İnce Memed 3'],
        ['INCE MEMED IV 212'],
        ['INCE MEMED UZERINE 87'],
      ),
    ).toEqual([
      'İnce Memed 1: sameWork',
      'İnce Memed 2: missingVolume',
      'İnce Memed 4: missingVolume',
    ]);
  });
});
