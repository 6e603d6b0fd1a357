import { derivedId } from '@rafta/logic/ids';
import { WRITABLE_ENTITIES, type Edit, type WritableEntity, type Fields } from '@rafta/types';

export const idOf = (entity: WritableEntity): string => derivedId(entity, 'kept');

const [roomId, bookId] = [idOf('room'), idOf('book')];
const day = '2026-03-01';

const FIELDS: { [E in WritableEntity]: Partial<Fields<E>> } = {
  room: { name: 'Çalışma odası' },
  bookcase: { roomId, name: 'Pencere yanı' },
  shelf: { bookcaseId: idOf('bookcase'), label: 'Romanlar' },
  book: {
    shelfId: idOf('shelf'),
    title: 'Huzur',
    authors: ['Ahmet Hamdi Tanpınar'],
    isbn: '9789754180084',
    language: 'tr',
    pageCount: 391,
    tags: ['imzalı'],
    status: 'reading',
    currentPage: 40,
    series: [{ name: 'Bütün Eserleri', number: '3' }],
    binding: 'hardcover',
    acquiredOn: '2019-03',
    price: 45,
    currency: 'TRY',
  },
  loan: { bookId, borrowerName: 'Üst komşu', lentAt: day, dueAt: '2026-04-01' },
  dismissal: { key: 'publisher/dergah', name: 'Dergâh Yayınları' },
  roomObject: { roomId, type: 'cat', x: 0.25 },
  read: { bookId, startedOn: '2026-02' },
  readingSession: {
    bookId,
    startedAt: `${day}T18:00:00.000Z`,
    endedAt: `${day}T18:30:00.000Z`,
    utcOffset: 180,
    seconds: 1800,
    toPage: 40,
  },
  goal: { from: day, dailyMinutes: 20 },
  yearGoal: { year: 2026, unit: 'pages', target: 9000 },
  queuedBook: { bookId, order: 1 },
  earnedDay: { date: '2026-02-28', seconds: 1500 },
  quote: { bookId, text: '“Işık” ve ışık,\niki satır 📚', page: 12 },
  note: { bookId, text: 'İkinci bölümü yeniden oku.' },
  review: { bookId, stars: 5, text: 'Ağır ağır okunmalı.' },
  highlightLog: {
    bookId,
    sources: ['1k2j3h-9x8c7v'],
    entries: [
      {
        isNote: false,
        hash: 2166136261,
        length: 27,
        opening: 'Işık',
        page: 12,
        from: 180,
        to: 182,
        time: null,
      },
    ],
  },
  bookmark: { bookId, page: 33, label: 'Vapur' },
  pdfPosition: { bookId, page: 41 },
  wishItem: { title: 'Beş Şehir', url: 'https://shop.example/bes-sehir', price: 149.9 },
  savedFilter: { name: 'Salonda bekleyenler', roomId, status: 'want' },
  bookPhoto: { bookId },
};

/** A record that exists once takes its id from what it belongs to. */
const ONCE_FOR: Partial<Record<WritableEntity, string>> = {
  review: bookId,
  pdfPosition: bookId,
  queuedBook: bookId,
  goal: day,
  yearGoal: '2026',
};

export const ONE_OF_EACH = WRITABLE_ENTITIES.map((entity) => ({
  entity,
  entityId: ONCE_FOR[entity] ? derivedId(entity, ONCE_FOR[entity]) : idOf(entity),
  set: FIELDS[entity],
})) as Edit[];
