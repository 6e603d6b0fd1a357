import { z } from 'zod';
import { calendarDate, id, instant, label } from '../fields';
import { OF_BOOK, recordKind } from './kind';

export const loan = recordKind(
  {
    bookId: id,
    circleId: id.nullable(),
    borrowerName: label(80),
    borrowerUserId: id.nullable(),
    lentAt: calendarDate,
    dueAt: calendarDate.nullable(),
    acceptedAt: instant.nullable(),
    returnedAt: calendarDate.nullable(),
    state: z.enum(['out', 'returned']),
  },
  {
    defaults: {
      circleId: null,
      borrowerUserId: null,
      dueAt: null,
      acceptedAt: null,
      returnedAt: null,
      state: 'out',
    },
    parent: OF_BOOK,
  },
);
