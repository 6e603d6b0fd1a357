import { checkCitations, chosenAmong, withoutRepeats } from '@rafta/logic/librarian';
import { field } from '@rafta/types';
import {
  sightedBookSchema,
  suggestionSchema,
  type LibrarianAnswer,
  type LibrarianRequest,
  type NamedBook,
} from '@rafta/types/endpoints/librarian';
import * as z from 'zod';
import { HttpError } from '../../platform/http/HttpError';
import type { Prompt } from '../../platform/services';

/** One job for the model: what to do, with what, and how its reply becomes an answer. */
export interface Task extends Pick<Prompt, 'material'> {
  instruction: string;
  /** A fixed shape, piped into what this request makes of it. */
  reply: z.ZodType<LibrarianAnswer> & { in: z.ZodType };
}

type RequestFor<Kind> = Extract<LibrarianRequest, { kind: Kind }>;

const prose = field.text(12_000).trim();

const nameOf = ({ title, authors }: NamedBook): string =>
  authors.length > 0 ? `${title} (${authors.join(', ')})` : title;

const SUGGESTIONS = z.object({ suggestions: z.array(suggestionSchema).max(20) });

const FROM_ANYWHERE = `Suggest five other books for them. Name only published books that you are sure exist, under their
published titles, and none from the list.`;
const FROM_UNREAD = `Under "unread" it also lists books that they own and have not read. Suggest up to five of those,
the best first, and no other book. Copy each title and its authors exactly.`;

const recommendTask = ({ books, unread }: RequestFor<'recommend'>): Task => ({
  instruction: `The material lists books that the reader has read, some rated from 1 to 5 stars.
${unread ? FROM_UNREAD : FROM_ANYWHERE} Give each a reason of one or two sentences that ties it
to books that they have read and gives away no plot.`,
  material: JSON.stringify({ books, unread }),
  reply: SUGGESTIONS.transform((reply) => {
    const suggestions = unread
      ? chosenAmong(reply.suggestions, unread)
      : withoutRepeats(reply.suggestions, books);
    const answer = suggestions.map((book) => `${nameOf(book)}: ${book.reason}`).join('\n');
    return { suggestions, answer };
  }),
});

const SUMMARY = z.object({ known: z.boolean(), summary: prose }).transform(({ known, summary }) => {
  if (!known) throw new HttpError('book_unknown', 'The model does not know this book.');
  return { answer: summary };
});

const summaryTask = ({ book: { title, authors, page } }: RequestFor<'summary'>): Task => ({
  instruction: `The material gives the title and author of a book. Summarize it up to page ${page}, in at
most 250 words. Say nothing beyond that point: no later event, no ending and no hint of either.
Pages differ between editions, so when in doubt stop earlier. If you do not know this very book,
admit it: set "known" to false, leave the summary empty and invent nothing.`,
  material: JSON.stringify({ title, authors, read: `up to page ${page}` }),
  reply: SUMMARY,
});

const CITING_ANSWER = z.object({ answer: prose });

const askTask = ({ question, passages }: RequestFor<'ask'>): Task => ({
  instruction: `The material holds the reader's question, and numbered passages from their own notes and
quotes. Answer the question from those passages alone, in at most 250 words. After each statement,
cite the passage that it rests on by its number in square brackets, like [1]. If the passages do
not answer the question, say so.`,
  material: JSON.stringify({
    question,
    passages: passages.map((passage, at) => ({ number: at + 1, ...passage })),
  }),
  reply: CITING_ANSWER.transform(({ answer }) => checkCitations(answer, passages.length)),
});

/** Lenient, since a model leaves blank what it cannot read, and one such spine must not fail the rest. */
const SPINE = z.object({
  title: z.string().default(''),
  authors: z.array(z.string()).default([]),
  publisher: z.string().default(''),
});

const SPINES = z.object({ books: z.array(SPINE).max(150) }).transform((reply) => {
  const books = reply.books.flatMap((spine) => {
    const authors = spine.authors.filter((name) => name.trim());
    return sightedBookSchema.safeParse({ ...spine, authors }).data ?? [];
  });
  if (books.length === 0) throw new HttpError('no_books_found', 'The photo shows no titles.');
  return { books, answer: books.map(nameOf).join('\n') };
});

export const shelfTask = (photo: Uint8Array): Task => ({
  instruction: `The material is a photo of a bookshelf. List the books whose titles you can read, from
left to right, and a pile from top to bottom. Copy each title, author and publisher in the language
that it is printed in, with ordinary capitals. Leave out an author or publisher that is not shown,
and any book that you would have to guess. Describe nothing else in the photo.`,
  material: photo,
  reply: SPINES,
});

export function textTask(request: RequestFor<'recommend' | 'summary' | 'ask'>): Task {
  switch (request.kind) {
    case 'recommend':
      return recommendTask(request);
    case 'summary':
      return summaryTask(request);
    case 'ask':
      return askTask(request);
  }
}
