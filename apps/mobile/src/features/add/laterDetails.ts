import { fillBoughtBook } from '@rafta/logic/add';
import { fillFromEdition, isPartialAnswer, lacksDetails } from '@rafta/logic/catalogue';
import { normalIsbn } from '@rafta/logic/isbn';
import type { ReplyOf } from '@rafta/types';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { noop, omit } from 'es-toolkit';
import { ApiError, call } from '@/api/client';
import { onAbort } from '@/lib/abort';
import { currentLibrary } from '@/state/records';
import { startRequestQueue } from '@/state/requestQueue';
import { save } from '@/state/save';
import { useSession } from '@/state/session';
import { accountStorage } from '@/state/storage';
import { shopPageReader } from './shopPage';

const WAITING_KEY = 'awaited-details';

/** The wish that a book was bought from, if its page has yet to be read. */
interface UnreadWish {
  id: string;
  url: string;
  provisionalTitle?: string;
}

type Waiting = Record<string, UnreadWish | null>;

const listeners = new Set<(bookId: string) => void>();

export const sourceIsDown = (): ApiError =>
  new ApiError('catalogue_unavailable', 'A source did not answer.');

/** Fills a book's empty fields from the catalogues. */
export async function lookUp(
  bookId: string,
  isbn: string,
  signal: AbortSignal,
): Promise<ReplyOf<typeof searchCatalogue>> {
  const answer = await call(searchCatalogue, { query: { isbn } }, { signal });
  const [edition] = answer.results;
  if (edition) await save((library) => fillFromEdition(library, bookId, edition));
  return answer;
}

/** Has a new book's empty fields filled once the server and all its sources answer, even after a restart. */
export async function completeLater(bookId: string, wish: UnreadWish | null = null): Promise<void> {
  const userId = useSession.getState().user?.id;
  const book = currentLibrary().row('book', bookId);
  if (!userId || !book || !(wish || (book.isbn && lacksDetails(book)))) return;
  await accountStorage(userId)
    .update<Waiting>(WAITING_KEY, (waiting) => ({ ...waiting, [bookId]: wish }))
    // The book is saved and whole without its details.
    .catch(noop);
  for (const listener of listeners) listener(bookId);
}

export function fillLaterDetails(
  signal: AbortSignal,
  userId: string,
  isLocked: (bookId: string) => boolean,
): void {
  const storage = accountStorage(userId);
  const readPage = shopPageReader(signal, userId);

  const add = startRequestQueue(signal, async (bookId) => {
    if (currentLibrary().row('book', bookId) && isLocked(bookId)) return;
    const wish = (await storage.read<Waiting>(WAITING_KEY))?.[bookId];
    if (wish) {
      await readPage(wish, (page) =>
        save((library) =>
          page ? fillBoughtBook(library, bookId, page, wish.provisionalTitle) : [],
        ),
      );
      await storage.update<Waiting>(WAITING_KEY, (waiting) => ({ ...waiting, [bookId]: null }));
    }
    const isbn = normalIsbn(currentLibrary().row('book', bookId)?.isbn ?? '');
    if (isbn && isPartialAnswer(await lookUp(bookId, isbn, signal))) throw sourceIsDown();
    // While an account is closing its books are absent, but not deleted.
    if (!signal.aborted)
      await storage.update<Waiting>(WAITING_KEY, (waiting) => omit(waiting ?? {}, [bookId]));
  });

  listeners.add(add);
  onAbort(signal, () => listeners.delete(add));
  storage
    .read<Waiting>(WAITING_KEY)
    .then((waiting) => Object.keys(waiting ?? {}).forEach((id) => add(id)), noop);
}
