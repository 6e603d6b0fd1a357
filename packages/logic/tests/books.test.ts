import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bookFormSchema,
  bookFormValues,
  copiesOf,
  editBook,
  filterBooks,
  listText,
  NO_ROOM,
  percentRead,
  typedList,
} from '../src/books';
import { changeStatus, updatePage } from '../src/reading';
import { derivedId as id } from '../src/ids';
import { libraryOf } from '../src/sync';

const put = (entity, name, set) => ({ entity, entityId: id(name), set });
const submit = (typed, currentIsbn) =>
  bookFormSchema(currentIsbn).safeParse({ ...bookFormValues({ title: 'Huzur' }), ...typed });

const home = () =>
  libraryOf([
    put('room', 'room', { name: 'Salon' }),
    put('bookcase', 'bookcase', { roomId: id('room'), name: 'Köşe' }),
    put('shelf', 'shelf', { bookcaseId: id('bookcase') }),
    put('book', 'first', {
      title: 'İnce Memed',
      isbn: '9754180083',
      shelfId: id('shelf'),
      language: 'tr',
      pageCount: 436,
      currentPage: 120,
      topics: ['classics'],
    }),
    put('book', 'second', { title: 'İnce Memed', language: 'tr', tags: ['sahaf'] }),
    put('note', 'note', { bookId: id('first'), text: 'Çakırdikeni' }),
    put('loan', 'loan', { bookId: id('second'), borrowerName: 'Komşu', lentAt: '2027-01-05' }),
  ]);

describe('the book form', () => {
  it('reads fields as people type them', () => {
    const typed = {
      title: '  Kıyamet\n Gösterisi ',
      authors: 'Terry Pratchett,  Neil Gaiman, ',
      translators: 'Niran Elçi',
      isbn: 'ISBN 975-418-008-3',
      year: ' 1990 ',
      pageCount: '1.024',
    };
    expect(submit(typed).data).toMatchObject({
      title: 'Kıyamet Gösterisi',
      authors: ['Terry Pratchett', 'Neil Gaiman'],
      translators: ['Niran Elçi'],
      isbn: '9789754180084',
      publisher: null,
      year: 1990,
      pageCount: 1024,
    });
  });

  it.each([
    ['title', '  '],
    ['isbn', '12345'],
    ['isbn', '8690000000012'],
    ['year', '19x'],
    ['pageCount', '0'],
    ['pageCount', '12,5'],
    ['pageCount', '1e3'],
  ])('refuses %s %j', (name, typed) => {
    expect(submit({ [name]: typed }).error.issues.map(({ path }) => path[0])).toEqual([name]);
  });

  it('names every faulty field at once', () => {
    const { issues } = submit({ title: '', year: 'x', isbn: '1' }).error;
    expect(issues.map(({ path }) => path[0]).sort()).toEqual(['isbn', 'title', 'year']);
  });

  it('saves a bad check digit, and an odd number that the book already had', () => {
    expect(submit({ isbn: '978-975-418-008-5' }).data.isbn).toBe('9789754180085');
    expect(submit({ isbn: 'B00K0OI42W' }, 'B00K0OI42W').success).toBe(true);
  });

  it('reads back any list of names that it shows', () => {
    const names = fc.uniqueArray(fc.stringMatching(/^[A-Z][a-z]{1,4}(,? [A-Z][a-z.]{1,3})?$/));
    fc.assert(
      fc.property(names, (list) => {
        expect(typedList(listText(list))).toEqual(list);
      }),
      { seed: 6 },
    );
  });
});

describe('editing a book', () => {
  function edit(typed, meanwhile = []) {
    const library = home();
    const opened = bookFormValues(library.row('book', id('first')));
    library.edit(meanwhile);
    return editBook(library, id('first'), opened, submit({ ...opened, ...typed }).data).map(
      ({ set }) => set,
    );
  }

  it("writes only what was changed, leaving another device's edit alone", () => {
    expect(edit({})).toEqual([]);
    expect(edit({ year: '1955' }, [put('book', 'first', { title: 'İnce Memed 1' })])).toEqual([
      { year: 1955 },
    ]);
  });

  it('keeps a finished book on its last page', () => {
    const finish = put('book', 'first', { status: 'finished', currentPage: 436 });
    expect(edit({ pageCount: '440' }, [finish])).toEqual([
      { pageCount: 440 },
      { currentPage: 440 },
    ]);
  });

  it('leaves the page that was entered alone under a smaller page count', () => {
    expect(edit({ pageCount: '100' })).toEqual([{ pageCount: 100 }]);
  });
});

describe('duplicates', () => {
  it('finds an owned ISBN-10 by its 13 digits, and never goes by title', () => {
    expect(copiesOf(home(), '9789754180084')).toMatchObject([
      { id: id('first'), shelfId: id('shelf') },
    ]);
    expect(copiesOf(home(), '')).toEqual([]);
  });

  it('keeps a second copy apart, so that it is lent on its own', () => {
    const library = home();
    library.edit([put('book', 'second', { isbn: '978-975-418-008-4' })]);
    const copies = copiesOf(library, '9754180083');
    expect(copies).toHaveLength(2);
    expect(filterBooks(library, copies, { lent: true })).toMatchObject([{ id: id('second') }]);
  });
});

describe('progress and status', () => {
  it('has no percentage without a page count, and 100 only on the last page', () => {
    expect(percentRead({ currentPage: 40, pageCount: null })).toBeNull();
    expect(percentRead({ currentPage: 999, pageCount: 1000 })).toBe(99);
    expect(percentRead({ currentPage: 1000, pageCount: 1000 })).toBe(100);
  });

  it('corrects the count for a page past the end', () => {
    const library = home();
    library.edit(updatePage(library, id('first'), { page: 440 }, { now: Date.now(), zone: 'UTC' }));
    expect(library.row('book', id('first'))).toMatchObject({
      currentPage: 440,
      pageCount: 440,
    });
  });

  it('keeps the page on pausing, ends on finishing and then starts over', () => {
    const library = home();
    const pages = ['paused', 'finished', 'reading'].map((status) => {
      library.edit(changeStatus(library, id('first'), status, { date: '2027-01-07', zone: 'UTC' }));
      return library.row('book', id('first')).currentPage;
    });
    expect(pages).toEqual([120, 436, 0]);
  });
});

it.each([
  [{ roomId: id('room') }, ['first']],
  [{ roomId: NO_ROOM }, ['second']],
  [{ language: 'tr', topic: 'classics' }, ['first']],
  [{ tag: 'sahaf' }, ['second']],
  [{ language: 'en' }, []],
])('filters by %j', (filter, names) => {
  const library = home();
  expect(filterBooks(library, library.rows('book'), filter).map((book) => book.id)).toEqual(
    names.map((name) => id(name)),
  );
});
