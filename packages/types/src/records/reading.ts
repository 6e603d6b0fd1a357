import { z } from 'zod';
import { calendarDate, id, instant, label, page, partialDate } from '../fields';
import { OF_BOOK, recordKind } from './kind';

const MINUTES_PER_DAY = 24 * 60;
const seconds = z
  .int()
  .min(0)
  .max(7 * MINUTES_PER_DAY * 60);

/** One pass through a book. A finished read may have no dates at all. */
export const read = recordKind(
  {
    bookId: id,
    startedOn: partialDate.nullable(),
    finishedOn: partialDate.nullable(),
    finished: z.boolean(),
    createdAt: instant,
  },
  { defaults: { startedOn: null, finishedOn: null, finished: false }, references: [OF_BOOK] },
);

export const readingSession = recordKind(
  {
    bookId: id,
    startedAt: instant,
    endedAt: instant,
    /**
     * Minutes east of UTC where the reading happened; with `startedAt` it fixes the local date.
     * Without one, the session is read in the device's time zone.
     */
    utcOffset: z.int().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY).nullable(),
    seconds,
    /** Each day's share of `seconds`, where pauses keep it from following from the start. */
    split: z
      .array(z.strictObject({ date: calendarDate, seconds }))
      .max(1000)
      .nullable(),
    fromPage: page,
    toPage: page,
  },
  { defaults: { utcOffset: null, split: null, fromPage: 0, toPage: 0 }, references: [OF_BOOK] },
);

/**
 * The daily goal from one day on, under an id derived from that day. Without `from` it starts on
 * the day it was written, or covers all earlier days too if it is the reader's first.
 */
export const goal = recordKind(
  {
    from: calendarDate.nullable(),
    dailyMinutes: z.int().min(0).max(MINUTES_PER_DAY),
    updatedAt: instant,
  },
  { defaults: { from: null } },
);

/** One day's share of a session whose book has since been deleted. */
export const earnedDay = recordKind(
  { date: calendarDate, seconds, sessionId: id.nullable() },
  { defaults: { sessionId: null } },
);

export const bookmark = recordKind(
  { bookId: id, page, label: label(200).nullable() },
  { defaults: { label: null }, references: [OF_BOOK] },
);

/** Where a book's PDF was left, under an id derived from the book's. */
export const pdfPosition = recordKind(
  { bookId: id, page },
  { defaults: {}, references: [OF_BOOK] },
);
