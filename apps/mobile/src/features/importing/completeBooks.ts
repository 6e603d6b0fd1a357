import type { Book, Edit } from '@rafta/types';
import { searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import { earliestBooks } from '@rafta/logic/plans';
import { chunk } from 'es-toolkit';
import { ApiError, call } from '../../api/client';
import { currentEntitlement } from '../../state/plan';
import { currentLibrary } from '../../state/records';
import { save } from '../../state/save';
import { useWaitingCovers } from '../covers/waitingCovers';
import { updateImport, type RecentImport } from './recentImports';

const LOOKUPS_A_SAVE = 10;

function openBooks(): readonly Book[] {
  const library = currentLibrary();
  const books = library.rows('book');
  if (currentEntitlement().plan !== 'free') return books;
  return earliestBooks(books).flatMap((id) => library.row('book', id) ?? []);
}

/** Fills only what is still empty, so nothing that the reader has set meanwhile is overwritten. */
function gapsFilled(book: Book | undefined, { isbn, coverUrl, pageCount }: Edition): Edit[] {
  if (!book || book.isbn !== isbn) return [];
  const hasCover = book.coverUrl ?? useWaitingCovers.getState()[book.id];
  const takesPages = !book.pageCount && pageCount && pageCount >= book.currentPage;
  const set = {
    ...(!hasCover && coverUrl && { coverUrl }),
    ...(takesPages && { pageCount }),
    ...(takesPages && book.status === 'finished' && { currentPage: pageCount }),
  };
  return Object.keys(set).length > 0 ? [{ entity: 'book', entityId: book.id, set }] : [];
}

async function lookUp(isbn: string, signal: AbortSignal): Promise<Edition | undefined> {
  try {
    return (await call(searchCatalogue, { query: { isbn } }, { signal })).results[0];
  } catch (error) {
    // A number that the catalogue will never accept must not hold up the books after it.
    if (error instanceof ApiError && error.code === 'invalid_request') return undefined;
    throw error;
  }
}

/**
 * Asks the catalogue, by ISBN alone, for the covers and page counts that an import's books lack.
 * It throws when the catalogue cannot answer, and the next call goes on from the same book.
 */
export async function completeBooks(run: RecentImport, signal: AbortSignal): Promise<void> {
  const lacking = openBooks()
    .filter(({ id }) => id > run.lookedUpTo && id.startsWith(run.idPrefix))
    .filter(({ isbn, coverUrl, pageCount }) => isbn && !(coverUrl && pageCount))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

  for (const books of chunk(lacking, LOOKUPS_A_SAVE)) {
    const answers: [bookId: string, edition: Edition | undefined][] = [];
    try {
      for (const { id, isbn } of books) answers.push([id, await lookUp(isbn ?? '', signal)]);
    } finally {
      const lookedUpTo = answers.at(-1)?.[0];
      if (lookedUpTo && !signal.aborted) {
        await save((library) =>
          answers.flatMap(([id, found]) =>
            found ? gapsFilled(library.row('book', id), found) : [],
          ),
        );
        updateImport(run, { lookedUpTo });
      }
    }
  }
}
