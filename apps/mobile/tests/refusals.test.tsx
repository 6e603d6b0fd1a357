import { BOOK_FIELD_NAMES } from '@rafta/logic/books';
import { newId } from '@rafta/logic/ids';
import { listRefusals } from '@rafta/logic/sync';
import { WRITABLE_ENTITIES } from '@rafta/types';
import { act, renderHook } from '@testing-library/react-native';
import { sessionOf } from './phone/device';
import { useActionTitle, useActionValues } from '@/features/account/sync/useActionText';
import { i18n } from '@/i18n';
import * as namespaces from '@/startup/namespaces';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { beginSession, signOut } from '@/state/signIn';

const [roomId, bookcaseId, shelfId, bookId] = [newId(), newId(), newId(), newId()];
const OWNED = { room: roomId, bookcase: bookcaseId, shelf: shelfId, book: bookId };
const AT = '2027-01-08T12:00:00.000Z';

beforeAll(async () => {
  jest.useFakeTimers();
  for (const [name, { en }] of Object.entries(namespaces)) i18n.addResourceBundle('en', name, en);
  await i18n.changeLanguage('en');
  await beginSession(sessionOf(newId()));
  await save(() => [
    { entity: 'room', entityId: roomId, set: { name: 'Salon' } },
    { entity: 'bookcase', entityId: bookcaseId, set: { roomId, name: 'Köşe' } },
    { entity: 'shelf', entityId: shelfId, set: { bookcaseId } },
    { entity: 'book', entityId: bookId, set: { title: 'Huzur' } },
  ]);
});
afterAll(() => act(signOut));

function wordsFor(entity, set) {
  const change = { id: newId(), entity, entityId: OWNED[entity] ?? newId(), at: AT, set };
  const [{ groups }] = listRefusals(currentLibrary(), [{ change, refused: 'book_locked' }]);
  const [titleOf, valuesOf] = [useActionTitle, useActionValues].map(
    (hook) => renderHook(hook).result.current,
  );
  return [titleOf(groups[0][0]), ...valuesOf(groups[0][0])].join(' | ');
}

const EXAMPLES = [
  ['room', { name: 'Hol' }, 'Edit Salon | Name: Hol'],
  ['bookcase', { trashedAt: AT }, 'Delete Köşe'],
  ['shelf', { order: 3 }, 'Move Salon › Köşe › Shelf 1'],
  ['book', { shelfId, shelfOrder: 1 }, 'Move Huzur to Salon › Köşe › Shelf 1'],
  ['book', { trashedAt: null, seenAtTrash: null }, 'Restore Huzur'],
  ['book', { publisher: 'İletişim', year: null }, 'Edit Huzur | Publisher: İletişim | Year: none'],
  [
    'book',
    { status: 'finished', language: 'tr' },
    'Edit Huzur | Status: Finished | Language: Turkish',
  ],
  [
    'loan',
    { bookId, borrowerName: 'Ece', lentAt: '2027-01-08', dueAt: null },
    'Add a loan of Huzur | Lent to: Ece | Lent on: 8 January 2027',
  ],
  ['dismissal', { key: 'publisher/can', name: 'Can' }, 'Add your “no” to a suggestion'],
  ['bookPhoto', { bookId, coverUrl: '/photo' }, 'Add a photo of Huzur'],
  ['roomObject', { roomId, type: 'cat', x: 0.2 }, 'Add the cat'],
  ['read', { bookId, finishedOn: '2026' }, 'Add reading dates for Huzur | Finished: 2026'],
  [
    'readingSession',
    { bookId, seconds: 1200, toPage: 40 },
    'Add a reading session of Huzur | Time read: 20 min | To page: 40',
  ],
  ['goal', { dailyMinutes: 30 }, 'Add the daily goal | Each day: 30 min'],
  [
    'read',
    { bookId, gaveUpOn: '2026', typedPage: 80 },
    'Add reading dates for Huzur | Given up: 2026 | Page you’re on: 80',
  ],
  ['yearGoal', { year: 2027, target: 40 }, 'Add the yearly goal | Year: 2027 | Goal: 40'],
  ['queuedBook', { bookId, order: 1 }, 'Add Huzur in Up next'],
  ['earnedDay', { seconds: 600 }, 'Add a day’s reading time | Time read: 10 min'],
  ['quote', { bookId, text: 'Söz', page: 12 }, 'Add a quote from Huzur | Page: 12'],
  ['note', { bookId: newId(), text: 'Not' }, 'Add a note on a deleted book'],
  ['review', { bookId, stars: 4 }, 'Add your review of Huzur | Rating: 4 of 5 stars'],
  ['bookmark', { bookId, page: 3 }, 'Add a bookmark in Huzur | Page: 3'],
  ['highlightLog', { bookId }, 'Add the list of highlights imported into Huzur'],
  ['pdfPosition', { bookId, page: 9 }, 'Add your place in the PDF of Huzur | Page: 9'],
  ['savedFilter', { name: 'Sahaftan', publisher: 'Varlık' }, 'Add Sahaftan | Publisher: Varlık'],
  ['wishItem', { title: 'Kar', url: '', store: 'Sahaf' }, 'Add Kar | Shop: Sahaf'],
];

test.each(EXAMPLES)('a refused change of a %s, %j, is put in words', (entity, set, words) => {
  expect(wordsFor(entity, set)).toBe(words);
});

test('every kind of record has an example', () => {
  expect(new Set(EXAMPLES.map(([entity]) => entity))).toEqual(new Set(WRITABLE_ENTITIES));
});

test.each(BOOK_FIELD_NAMES)('a book’s %s goes by its name in the form', (name) => {
  expect(wordsFor('book', { [name]: null })).toBe(
    `Edit Huzur | ${namespaces.bookForm.en.field[name]}: none`,
  );
});
