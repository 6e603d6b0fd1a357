import * as z from 'zod';

// PostgreSQL cannot store NUL or half of a surrogate pair.
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

/** Free text, kept exactly as it was written. */
export const text = (max: number): z.ZodString => z.string().max(max).regex(STORABLE);

/** A name or title: trimmed, and never empty. */
export const label = (max: number): z.ZodString =>
  z.string().trim().min(1).max(max).regex(STORABLE);

export const id = z.guid().toLowerCase();

/** Any ISO 8601 instant, stored in UTC with milliseconds so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .length('2027-01-01T00:00:00.000Z'.length);

/** A day on the reader's calendar, which no time zone moves. */
export const calendarDate = z.iso.date();

/** A date known to the year, the month or the day. */
export const partialDate = z.union([z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/), calendarDate]);

export const MAX_PAGE = 100_000;
export const page = z.int().min(0).max(MAX_PAGE);

export const price = z.number().min(0).max(1e9);

/** An ISO 4217 code. */
export const currency = z.string().regex(/^[A-Z]{3}$/);

export const APP_LANGUAGES = ['tr', 'en'] as const;
export const appLanguage = z.enum(APP_LANGUAGES);
export type AppLanguage = z.infer<typeof appLanguage>;
