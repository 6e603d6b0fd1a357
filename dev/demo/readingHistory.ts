import { derivedId } from '@rafta/logic/ids';
import { dateOf, instantAt, todayAt, utcOffsetAt, type Day } from '@rafta/logic/dates';
import { continuousTimes, periodAgo, setDailyGoal } from '@rafta/logic/reading';
import type { Book, Edit } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { seededRandom } from './random';

const USUAL_FEELINGS = [
  'moved',
  'moved',
  'moved',
  'thoughtful',
  'thoughtful',
  'gripped',
  'gripped',
  'nostalgic',
  'delighted',
];
const GOAL = 30;
const BOOKS_PER_YEAR = 24;
/** No day is missed in this many before today. */
const STREAK = 10;
const MINUTES_TODAY = 18;

/** Evenings of reading that lead up to each book's present page, from last January until now. */
export function readingHistory(books: readonly Book[], now: number, zone: string): Edit[] {
  const random = seededRandom(1961);
  const today = todayAt(now, zone);
  const firstDay = periodAgo('year', 1, today).first;
  const edits = setDailyGoal(GOAL, { date: dateOf(firstDay) });
  for (const year of [dateOf(firstDay), today.date].map((date) => date.slice(0, 4))) {
    const set = { year: Number(year), target: BOOKS_PER_YEAR };
    edits.push({ entity: 'yearGoal', entityId: derivedId('yearGoal', year), set });
  }

  function sit(bookId: string, start: number, minutes: number, toPage: number): number {
    const fromPage = Math.max(0, toPage - Math.round((minutes * random.int(30, 42)) / 60));
    const times = continuousTimes(start, utcOffsetAt(start, zone), minutes * 60);
    edits.push({
      entity: 'readingSession',
      entityId: random.id(),
      set: { bookId, ...times, fromPage, toPage },
    });
    return fromPage;
  }

  /** Reads a book backwards from its last evening, and gives the day on which it was begun. */
  function readUpTo({ id: bookId, status }: Book, lastPage: number, lastDay: Day, every = 1): Day {
    let day = lastDay + every;
    for (let page = lastPage; page > 0;) {
      day -= every;
      const isFirm = day === lastDay || day >= today.day - STREAK;
      if (!isFirm && random.chance(14)) continue;
      const minutes = random.int(
        isFirm || random.chance(80) ? GOAL : 8,
        random.chance(25) ? 85 : 50,
      );
      page = sit(
        bookId,
        instantAt(day, `${random.int(19, 21)}:${random.int(10, 59)}`, zone),
        minutes,
        page,
      );
    }
    const finished = status === 'finished';
    const dates = { startedOn: dateOf(day), finishedOn: finished ? dateOf(lastDay) : null };
    const createdAt = new Date(instantAt(day, '12:00', zone)).toISOString();
    edits.push({
      entity: 'read',
      entityId: random.id(),
      set: { bookId, finished, createdAt, ...dates },
    });
    return day;
  }

  const current = books.filter(({ status }) => status === 'reading');
  current.forEach((book, turn) => {
    const { id, currentPage } = book;
    const page =
      turn === 0 ? sit(id, now - MINUTES_TODAY * 60_000, MINUTES_TODAY, currentPage) : currentPage;
    readUpTo(book, page, today.day - 1 - turn, current.length);
  });

  let day = today.day - STREAK - 1;
  const begun = books.filter(({ status }) => status === 'finished' || status === 'paused');
  for (const book of sortBy(begun, ['id'])) {
    const { id: bookId, currentPage, status } = book;
    const isRecent = day > firstDay + 30;
    if (isRecent) day = readUpTo(book, currentPage, day) - random.int(1, 4);
    if (status !== 'finished') continue;
    if (isRecent) {
      const set = { bookId, feeling: random.pick(USUAL_FEELINGS), stars: random.int(3, 5) };
      edits.push({ entity: 'review', entityId: derivedId('review', bookId), set });
    } else {
      const finishedOn = dateOf(periodAgo('year', random.int(2, 4), today).first).slice(0, 4);
      edits.push({
        entity: 'read',
        entityId: random.id(),
        set: { bookId, finished: true, finishedOn },
      });
    }
  }
  return edits;
}
