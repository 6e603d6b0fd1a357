import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id } from '../fields';
import { personSchema } from '../people';
import { loan } from '../records/loan';
import { shownBookSchema } from './circles';

const memberLoanSchema = z.object({
  ...loan.schema.pick({ lentAt: true, dueAt: true, acceptedAt: true }).shape,
  id,
  book: shownBookSchema,
  lender: personSchema,
  borrower: personSchema,
});
export type MemberLoan = z.infer<typeof memberLoanSchema>;

const outsideLoanSchema = memberLoanSchema.pick({ book: true, lender: true });
export type OutsideLoan = z.infer<typeof outsideLoanSchema>;

const openLoans = z.object({ loans: z.array(memberLoanSchema) });

export const listBorrowed = endpoint({
  method: 'GET',
  path: '/api/borrowed',
  summary: 'The books that the caller has on loan from members of their circles',
  access: 'reader',
  reply: openLoans,
});

const LOAN_ANSWERS = ['accept', 'decline', 'return'] as const;
export type LoanAnswer = (typeof LOAN_ANSWERS)[number];

export const answerLoan = endpoint({
  method: 'POST',
  path: '/api/borrowed/{lenderId}/{loanId}',
  summary: 'As its borrower, accept a loan, decline it, or mark it returned',
  access: 'reader',
  params: z.object({ lenderId: id, loanId: id }),
  body: z.object({ answer: z.enum(LOAN_ANSWERS) }),
});

export const listCircleLoans = endpoint({
  method: 'GET',
  path: '/api/circles/{circleId}/loans',
  summary: 'Which member has which of a circle’s books, and since when',
  access: 'reader',
  params: z.object({ circleId: id }),
  reply: openLoans.extend({
    elsewhere: z
      .array(outsideLoanSchema)
      .describe('The other shared books that are out, with no word of who has them.'),
  }),
});
