import * as z from 'zod';
import { endpoint } from '../endpoint';
import { appLanguage, instant, label, page, text } from '../fields';
import { LIBRARIAN_LIMITS } from '../limits';
import { pictureId } from './media';

export const LIBRARIAN_KINDS = ['recommend', 'summary', 'ask', 'shelf_photo'] as const;
export type LibrarianKind = (typeof LIBRARIAN_KINDS)[number];

const namedBook = z.object({ title: label(500), authors: z.array(label(200)).max(50).default([]) });
export type NamedBook = z.output<typeof namedBook>;

export const suggestionSchema = namedBook.extend({ reason: label(1000) });
export type Suggestion = z.output<typeof suggestionSchema>;

export const sightedBookSchema = namedBook.extend({ publisher: text(200).trim().default('') });
export type SightedBook = z.output<typeof sightedBookSchema>;

const passage = z.object({
  kind: z.enum(['note', 'quote']),
  bookTitle: label(500),
  page: page.nullable().default(null),
  text: text(LIBRARIAN_LIMITS.passageCharacters).min(1),
});
export type Passage = z.output<typeof passage>;

export const passagesFit = (passages: readonly { text: string }[]): boolean =>
  passages.length <= LIBRARIAN_LIMITS.passages &&
  passages.reduce((sum, { text }) => sum + text.length, 0) <= LIBRARIAN_LIMITS.passageCharacters;

const consented = z.object({
  consent: z.literal(true),
  /** The answer's language. Without it, Accept-Language decides. */
  language: appLanguage.optional(),
  requestId: label(100).optional().describe('Serves as the Idempotency-Key: a retry costs no use.'),
});

const librarianRequest = z.discriminatedUnion('kind', [
  consented.extend({
    kind: z.literal('recommend'),
    books: z
      .array(namedBook.extend({ stars: z.int().min(1).max(5).optional() }))
      .min(1)
      .max(LIBRARIAN_LIMITS.reads),
    unread: z
      .array(namedBook)
      .min(1)
      .max(LIBRARIAN_LIMITS.unread)
      .optional()
      .describe('The only books that may be suggested.'),
  }),
  consented.extend({ kind: z.literal('summary'), book: namedBook.extend({ page: page.min(1) }) }),
  consented.extend({
    kind: z.literal('ask'),
    question: label(LIBRARIAN_LIMITS.questionCharacters),
    passages: z
      .array(passage)
      .min(1)
      .refine(
        passagesFit,
        `expected at most ${LIBRARIAN_LIMITS.passages}, of ${LIBRARIAN_LIMITS.passageCharacters} characters in all`,
      ),
  }),
  consented.extend({ kind: z.literal('shelf_photo'), photoId: pictureId }),
]);
export type LibrarianRequest = z.output<typeof librarianRequest>;

const answerSchema = z.object({
  /** The whole answer as plain text, for every kind. */
  answer: z.string(),
  suggestions: z.array(suggestionSchema).optional(),
  /** The passages that the answer marks as `[1]`, counted from 1 in the order sent. */
  citations: z.array(z.int()).optional(),
  /** The books in a photo, from left to right. */
  books: z.array(sightedBookSchema).optional(),
});
export type LibrarianAnswer = z.output<typeof answerSchema>;

const quotaSchema = z.object({
  remaining: z.int(),
  limit: z.int(),
  period: z.enum(['day', 'month']),
  resetsAt: instant,
});
export type Quota = z.output<typeof quotaSchema>;

export const getLibrarian = endpoint({
  method: 'GET',
  path: '/api/librarian',
  summary: 'The uses that remain, and who receives what is sent; nobody where there is no model',
  access: 'reader',
  reply: quotaSchema.extend({ recipient: z.string().nullable() }),
});

export const askLibrarian = endpoint({
  method: 'POST',
  path: '/api/librarian',
  summary: 'Send consented text or a photo to the librarian; only an answer costs a use',
  access: 'reader',
  body: librarianRequest,
  maxBytes: 256 * 1024,
  reply: answerSchema.extend(quotaSchema.shape),
});
