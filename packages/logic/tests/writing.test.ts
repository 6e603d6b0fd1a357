import { expect, test } from 'vitest';
import { newId } from '../src/ids';
import { keepPdfPage, listBookmarks, markPage, savedPdfPage, unmarkPage } from '../src/pdf';
import { libraryOf } from '../src/sync';
import { trash } from '../src/trash';
import {
  NO_REVIEW,
  passageForm,
  reviewIdOf,
  reviewOf,
  writePassage,
  writeReview,
} from '../src/writing';

const [bookId, id, spareId] = [newId(), newId(), newId()];
const NOW = '2027-01-07T10:00:00.000Z';

function editing() {
  const library = libraryOf([
    { entity: 'book', entityId: bookId, set: { title: 'Huzur' } },
    { entity: 'quote', entityId: id, set: { bookId, text: 'First' } },
  ]);
  const opening = {
    bookId,
    id,
    spareId,
    base: library.textStamp('quote', id),
    original: { text: 'First', page: '' },
  };
  const write = (text: string, page: number | null) =>
    library.edit(writePassage(library, 'quote', opening, { text, page }));
  return { library, write };
}

test('adding a page keeps a text that was rewritten elsewhere', () => {
  const { library, write } = editing();
  library.edit([{ entity: 'quote', entityId: id, set: { text: 'Theirs' } }]);
  write('First', 7);
  expect(library.rows('quote')).toMatchObject([{ text: 'Theirs', page: 7 }]);
});

test('a quote deleted in mid-edit is saved anew, once', () => {
  const { library, write } = editing();
  library.edit([{ entity: 'quote', entityId: id, delete: true }]);
  write('Mine', null);
  write('Mine', null);
  expect(library.rows('quote')).toMatchObject([{ id: spareId, text: 'Mine' }]);
});

test.each([
  [
    { text: ' a\0b\ud83d 😀 ', page: '1.250' },
    { text: 'ab 😀', page: 1250 },
  ],
  [{ text: ' \n', page: '' }, 'empty'],
  [{ text: 'a'.repeat(2001), page: '' }, 'tooLong'],
  [{ text: 'a', page: '12-13' }, 'notAPage'],
  [{ text: 'a', page: '-1' }, 'notAPage'],
])('a typed quote is cleaned or refused (%#)', (typed, outcome) => {
  const { data, error } = passageForm('quote').safeParse(typed);
  expect(data ?? error?.issues[0]?.message).toEqual(outcome);
});

test('a review deleted in mid-edit is saved whole', () => {
  const { library } = editing();
  const open = (original = NO_REVIEW) => ({
    bookId,
    original,
    base: library.textStamp('review', reviewIdOf(library, bookId)),
  });
  const first = { feeling: 'sad', text: 'Words', stars: 3 };
  library.edit(writeReview(library, open(), first, NOW));
  const opening = open(first);
  library.edit(trash(library, 'review', reviewIdOf(library, bookId)));
  expect(reviewOf(library, bookId)).toBeUndefined();
  library.edit(writeReview(library, opening, { ...first, stars: 5 }, NOW));
  expect(reviewOf(library, bookId)).toMatchObject({ ...first, stars: 5 });
  expect(library.rows('note')).toEqual([]);
});

test('a PDF has one position, and a page marked twice is one bookmark', () => {
  const { library } = editing();
  for (const page of [3, 88]) library.edit(keepPdfPage(library, bookId, page));
  expect([savedPdfPage(library, bookId), library.count('pdfPosition')]).toEqual([88, 1]);

  library.edit([...markPage(bookId, 9), ...markPage(bookId, 9, 'Map'), ...markPage(bookId, 2)]);
  expect(listBookmarks(library.rows('bookmark'))).toMatchObject([{ page: 2 }, { label: 'Map' }]);
  library.edit(unmarkPage(library, bookId, 9));
  expect(library.rows('bookmark')).toMatchObject([{ page: 2 }]);
});
