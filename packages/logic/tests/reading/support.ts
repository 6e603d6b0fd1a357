import { derivedId, newId } from '../../src/ids';
import { dayOf, utcOffsetAt } from '../../src/dates';
import { continuousTimes, minutesOn, readingLog } from '../../src/reading';
import { libraryOf } from '../../src/sync';

export const ISTANBUL = 'Europe/Istanbul';
export const BERLIN = 'Europe/Berlin';
export const NEW_YORK = 'America/New_York';
export const BOOK = derivedId('huzur');

export const put = (entity, set) => ({ entity, entityId: newId(), set });

export const withBook = (edits = [], fields = {}) =>
  libraryOf([
    { entity: 'book', entityId: BOOK, set: { title: 'Huzur', pageCount: 200, ...fields } },
    ...edits,
  ]);

export const on = (date, zone = ISTANBUL) => ({ date, day: dayOf(date), zone });

export function sitting(instant, minutes, { zone = ISTANBUL, ...fields } = {}) {
  const start = new Date(instant).getTime();
  return put('readingSession', {
    bookId: BOOK,
    ...continuousTimes(start, utcOffsetAt(start, zone), minutes * 60),
    ...fields,
  });
}

export const minutes = (library, dates, zone = ISTANBUL) =>
  dates.map((date) => minutesOn(readingLog(library, zone), dayOf(date)));
