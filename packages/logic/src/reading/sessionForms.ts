import { field, type Book } from '@rafta/types';
import * as z from 'zod';
import { isPastLastPage, typedPosition, type PageUnit } from '../books/progress';
import { typedNumber } from '../books/typedValues';
import {
  dateOf,
  dayOf,
  instantAt,
  MINUTE_MS,
  MINUTES_PER_DAY,
  todayAt,
  utcOffsetAt,
} from '../dates';
import {
  daySharesOf,
  startDayOf,
  startTimeOf,
  type ReadingSession,
  type SessionTimes,
} from './sessionDays';
import type { EnteredSession, TimerEnd } from './sessions';
import { continuousTimes, LONG_SESSION_SECONDS } from './timer';

export const wholeMinutes = (seconds: number): number => Math.max(1, Math.floor(seconds / 60));

interface SessionContext {
  now: number;
  zone: string;
  /** The session being edited. */
  before?: ReadingSession;
}

/** A session with no time typed ends now if it is today's, and is centred on noon otherwise. */
function defaultStart(date: string, seconds: number, { now, zone }: SessionContext): number {
  const midnight = instantAt(dayOf(date), '00:00', zone);
  const end =
    date === todayAt(now, zone).date ? now : instantAt(dayOf(date), '12:00', zone) + seconds * 500;
  return Math.max(midnight, end - seconds * 1000);
}

/** A session with a pause overnight keeps its earlier days, and gains or loses time at its end. */
function resizedAtEnd(before: SessionTimes, seconds: number, zone: string): SessionTimes {
  let left = seconds;
  const split = daySharesOf(before, zone).flatMap((share, index, { length }) => {
    const kept = index === length - 1 ? left : Math.min(left, share.seconds);
    left -= kept;
    return kept > 0 ? { date: dateOf(share.day), seconds: kept } : [];
  });
  const end = Date.parse(before.endedAt) + (seconds - before.seconds) * 1000;
  const { startedAt, utcOffset } = before;
  return { startedAt, endedAt: new Date(end).toISOString(), utcOffset, seconds, split };
}

/** Unedited values keep their seconds, and an edited session keeps its original UTC offset. */
function typedTimes(
  date: string,
  time: string | null,
  minutes: number,
  setting: SessionContext,
): SessionTimes {
  const { before, zone } = setting;
  const seconds =
    before && minutes === wholeMinutes(before.seconds) ? before.seconds : minutes * 60;
  if (!before || time === null) {
    const start =
      time === null ? defaultStart(date, seconds, setting) : instantAt(dayOf(date), time, zone);
    return continuousTimes(start, utcOffsetAt(start, zone), seconds);
  }
  const { startedAt, endedAt, split } = before;
  const utcOffset = before.utcOffset ?? utcOffsetAt(Date.parse(startedAt), zone);
  const sameStart = date === dateOf(startDayOf(before, zone)) && time === startTimeOf(before, zone);
  if (sameStart && seconds === before.seconds) {
    return { startedAt, endedAt, utcOffset, seconds, split };
  }
  if (sameStart && split) return resizedAtEnd(before, seconds, zone);
  return continuousTimes(
    Date.parse(`${date}T${time}:00Z`) - utcOffset * MINUTE_MS,
    utcOffset,
    seconds,
  );
}

/** The messages of these forms' issues. */
export type SessionProblem =
  'page' | 'percent' | 'pageCount' | 'minutes' | 'date' | 'future' | 'endsLater';

const EARLIEST_DATE = '1970-01-02';

type Paged = Pick<Book, 'pageCount'>;
type EndPageValues = Record<'toPage' | 'pageCount', string>;
type StopValues = EndPageValues & { minutes: string; unit?: PageUnit };
export type SessionValues = StopValues & { date: string; time: string | null; fromPage: string };
export type SessionEntry = Omit<EnteredSession, 'id' | 'bookId'> & Paged;

const page = z
  .string()
  .transform(typedNumber)
  .refine((value) => value === null || field.page.safeParse(value).success, 'page');
const length = z
  .string()
  .transform((text) => typedNumber(text) ?? 0)
  .refine((minutes) => minutes >= 1 && minutes <= MINUTES_PER_DAY, 'minutes');

/** The page that was typed, as a page or a percentage. Null when empty. */
function endPage(
  book: Paged,
  { toPage, unit = 'page' }: Pick<StopValues, 'toPage' | 'unit'>,
  context: z.RefinementCtx,
): number | null {
  const typed = typedPosition(toPage, book, unit);
  if (typed === null && toPage.trim() !== '') {
    context.addIssue({ code: 'custom', path: ['toPage'], message: unit });
  }
  return typed;
}

const END_PAGE = {
  toPage: z.string(),
  unit: z.custom<PageUnit>().optional(),
  pageCount: z.string(),
};

/** The page count is asked for only when the page is past the book's end. */
function correctedCount(
  book: Paged,
  toPage: number | null,
  typed: string,
  context: z.RefinementCtx,
): number | null {
  if (toPage === null || !isPastLastPage(book, toPage)) return null;
  const count = page.safeParse(typed).data ?? 0;
  if (count < toPage)
    context.addIssue({ code: 'custom', path: ['pageCount'], message: 'pageCount' });
  return count;
}

export function stopFormSchema(book: Paged, seconds: number): z.ZodType<TimerEnd, StopValues> {
  const isLong = seconds > LONG_SESSION_SECONDS;
  return z
    .object({ ...END_PAGE, minutes: length })
    .transform(({ pageCount, minutes, ...typed }, context) => {
      const toPage = endPage(book, typed, context);
      return {
        toPage,
        pageCount: correctedCount(book, toPage, pageCount, context),
        minutes: isLong && minutes !== wholeMinutes(seconds) ? minutes : null,
      };
    });
}

export function sessionFormValues(session: ReadingSession, zone: string): SessionValues {
  return {
    date: dateOf(startDayOf(session, zone)),
    time: startTimeOf(session, zone),
    minutes: String(wholeMinutes(session.seconds)),
    fromPage: String(session.fromPage),
    toPage: String(session.toPage),
    pageCount: '',
  };
}

export function sessionFormSchema(
  book: Paged,
  setting: SessionContext,
): z.ZodType<SessionEntry, SessionValues> {
  const today = todayAt(setting.now, setting.zone).date;
  return z
    .object({
      date: z.iso
        .date('date')
        .refine((date) => date >= EARLIEST_DATE, 'date')
        .refine((date) => date <= today, 'future'),
      time: z.string().nullable(),
      minutes: length,
      fromPage: page,
      ...END_PAGE,
    })
    .transform(({ date, time, minutes, fromPage, pageCount, ...typed }, context) => {
      const toPage = endPage(book, typed, context);
      const times = typedTimes(date, time, minutes, setting);
      if (Date.parse(times.startedAt) > setting.now) {
        context.addIssue({ code: 'custom', path: ['time'], message: 'future' });
      } else if (
        Date.parse(times.endedAt) > setting.now + MINUTE_MS &&
        times.endedAt !== setting.before?.endedAt
      ) {
        context.addIssue({ code: 'custom', path: ['minutes'], message: 'endsLater' });
      }
      return {
        ...times,
        fromPage: fromPage ?? 0,
        toPage: toPage ?? fromPage ?? 0,
        pageCount: correctedCount(book, toPage, pageCount, context),
      };
    });
}
