import * as z from 'zod';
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
    /** When the reader gave the book up. Such a read is over, and not finished. */
    gaveUpOn: partialDate.nullable(),
    /** The last page that the reader gave outside a session, and when. */
    typedPage: page,
    typedAt: instant.nullable(),
    createdAt: instant,
  },
  {
    defaults: { startedOn: null, finishedOn: null, finished: false },
    sparseDefaults: { gaveUpOn: null, typedPage: 0, typedAt: null },
    references: [OF_BOOK],
  },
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
    /** Decides which read it belongs to, where the reads' dates do not. */
    readId: id.nullable(),
    /** When it was entered, which for a past day is long after it ended. */
    loggedAt: instant.nullable(),
  },
  {
    defaults: { utcOffset: null, split: null, fromPage: 0, toPage: 0 },
    sparseDefaults: { readId: null, loggedAt: null },
    references: [OF_BOOK, { field: 'readId', entity: 'read', onDelete: 'detach' }],
  },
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

export const YEAR_GOAL_UNITS = ['books', 'pages'] as const;

/** A calendar year's goal, under an id derived from the year. */
export const yearGoal = recordKind(
  {
    year: z.int().min(1900).max(9999),
    unit: z.enum(YEAR_GOAL_UNITS),
    target: z.int().min(1).max(1_000_000),
  },
  { defaults: { unit: 'books' } },
);

/** A book's place in Up next, under an id derived from the book's. */
export const queuedBook = recordKind(
  { bookId: id, order: z.number() },
  { defaults: { order: 0 }, references: [OF_BOOK] },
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
