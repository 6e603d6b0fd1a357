import { TOPICS } from '@rafta/logic/books';
import { withCheckDigit } from '@rafta/logic/isbn';
import { MINUTE_MS } from '@rafta/logic/dates';
import type { AppLanguage, BookStatus, Edit, Fields } from '@rafta/types';
import { madeUpName, madeUpProse, madeUpPublisher, madeUpTitle } from './phrases';
import { seededRandom, type Random } from './random';

interface LibrarySize {
  books: number;
  /** Reading sessions, reads, quotes and notes, spread over the books. */
  otherRecords?: number;
  seed: number;
}

type BookFields = Partial<Fields<'book'>> & { language: AppLanguage; pageCount: number };

const ROOM_NAMES = ['Salon', 'Çalışma odası', 'Yatak odası', 'Koridor', 'Çatı katı', 'Kiler'];
const BOOKCASE_NAMES = ['Pencere yanı', 'Ceviz kitaplık', 'Kapı arkası', 'Köşe', 'Uzun duvar'];
const STATUSES: BookStatus[] = [
  'want',
  'want',
  'want',
  'finished',
  'finished',
  'finished',
  'paused',
];
const ISBN_PREFIXES = { tr: ['97897508', '97897507', '97860509'], en: ['9780141', '9780099'] };
const SHELVES_PER_BOOKCASE = 6;

const HISTORY = { end: Date.UTC(2027, 0, 1), minutes: 5 * 365 * 24 * 60 };

/** A made-up library of any size, parents before children. One seed always gives the same edits. */
export function generateLibrary({ books, otherRecords = 0, seed }: LibrarySize): Edit[] {
  const random = seededRandom(seed);
  const furniture: Edit[] = [];
  const places = shelfPlaces(random, furniture);
  const bookEdits = Array.from({ length: books }, () => ({
    entity: 'book' as const,
    entityId: random.id(),
    set: { ...madeUpBook(random), ...places.next().value },
  }));
  const others = Array.from({ length: books > 0 ? otherRecords : 0 }, () => {
    const { entityId, set } = random.pick(bookEdits);
    return recordAbout(random, entityId, set);
  });
  return [...furniture, ...bookEdits, ...others];
}

/** The next free place, without end. Rooms, bookcases and shelves are added as they are needed. */
function* shelfPlaces(
  random: Random,
  furniture: Edit[],
): Generator<{ shelfId: string; shelfOrder: number }, never> {
  for (let room = 0; ; room++) {
    const roomId = random.id();
    const round = Math.floor(room / ROOM_NAMES.length);
    const roomName = `${ROOM_NAMES[room % ROOM_NAMES.length]}${round > 0 ? ` ${round + 1}` : ''}`;
    furniture.push({ entity: 'room', entityId: roomId, set: { name: roomName, order: room } });
    for (const [order, name] of BOOKCASE_NAMES.entries()) {
      const bookcaseId = random.id();
      furniture.push({ entity: 'bookcase', entityId: bookcaseId, set: { roomId, name, order } });
      for (let shelf = 0; shelf < SHELVES_PER_BOOKCASE; shelf++) {
        const shelfId = random.id();
        furniture.push({ entity: 'shelf', entityId: shelfId, set: { bookcaseId, order: shelf } });
        const capacity = random.int(26, 34);
        for (let place = 1; place <= capacity; place++)
          yield { shelfId, shelfOrder: place * 65_536 };
      }
    }
  }
}

function madeUpBook(random: Random): BookFields {
  const language = random.chance(65) ? 'tr' : 'en';
  const translated = language === 'tr' && random.chance(30);
  const pageCount = random.int(60, 420) + (random.chance(20) ? random.int(0, 600) : 0);
  const status = random.chance(1) ? 'reading' : random.pick(STATUSES);
  const begun = random.int(1, pageCount - 1);
  const prefix = random.pick(ISBN_PREFIXES[language]);
  const serial = String(random.int(100_000, 199_999)).slice(prefix.length - 12);
  return {
    title: madeUpTitle(random, language),
    authors: Array.from({ length: random.chance(6) ? 2 : 1 }, () =>
      madeUpName(random, translated ? 'en' : language),
    ),
    ...(translated && { translators: [madeUpName(random, 'tr')] }),
    ...(random.chance(85) && { isbn: withCheckDigit(prefix + serial) }),
    ...(random.chance(10) && { tags: [random.pick(['imzalı', 'hediye', 'sahaf', 'ilk baskı'])] }),
    publisher: madeUpPublisher(random, language),
    year: random.int(1960, 2026),
    language,
    pageCount,
    topics: [random.pick(TOPICS)],
    status,
    currentPage: { want: 0, reading: begun, paused: begun, finished: pageCount }[status],
  };
}

function recordAbout(random: Random, bookId: string, { language, pageCount }: BookFields): Edit {
  const entityId = random.id();
  const time = HISTORY.end - random.int(120, HISTORY.minutes) * MINUTE_MS;
  const createdAt = new Date(time).toISOString();
  const page = random.int(1, pageCount);
  if (random.chance(60)) {
    const minutes = random.int(5, 90);
    const set = {
      bookId,
      startedAt: createdAt,
      endedAt: new Date(time + minutes * MINUTE_MS).toISOString(),
      utcOffset: 180,
      seconds: minutes * 60,
      fromPage: Math.max(0, page - Math.round(minutes * 0.6)),
      toPage: page,
    };
    return { entity: 'readingSession', entityId, set };
  }
  if (random.chance(25)) {
    const finishedOn = createdAt.slice(0, 10);
    return { entity: 'read', entityId, set: { bookId, finishedOn, finished: true, createdAt } };
  }
  const text = madeUpProse(random, language, random.int(8, 50));
  const writing = { entityId, set: { bookId, text, page, createdAt } };
  return random.chance(60) ? { entity: 'quote', ...writing } : { entity: 'note', ...writing };
}
