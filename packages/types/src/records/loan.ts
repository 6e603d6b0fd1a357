import * as z from 'zod';
import { calendarDate, id, instant, label } from '../fields';
import { PEOPLE_LIMITS } from '../people';
import { OF_BOOK, recordKind } from './kind';

export const loan = recordKind(
  {
    bookId: id,
    circleId: id.nullable(),
    borrowerName: label(PEOPLE_LIMITS.borrowerName),
    borrowerUserId: id.nullable(),
    lentAt: calendarDate,
    dueAt: calendarDate.nullable(),
    /** Whether the lender's devices ring on the due day. */
    remind: z.boolean(),
    /** Only the borrower sets this, through the server. */
    acceptedAt: instant.nullable(),
    /** Why a loan to a member is now kept by name alone. The server sets this. */
    linkEnded: z.enum(['declined', 'parted']).nullable(),
    returnedAt: calendarDate.nullable(),
    state: z.enum(['out', 'returned']),
  },
  {
    defaults: {
      circleId: null,
      borrowerUserId: null,
      dueAt: null,
      remind: false,
      acceptedAt: null,
      returnedAt: null,
      state: 'out',
    },
    sparseDefaults: { linkEnded: null },
    references: [OF_BOOK],
  },
);
