import { bookFrom } from '@rafta/logic/catalogue';
import type { SoughtBook, Work } from '@rafta/logic/collection';
import { matchTexts } from '@rafta/logic/search';
import type { Book } from '@rafta/types';
import { pick } from 'es-toolkit';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';
import { useLibrary } from '@/state/records';
import { useCatalogueSearch } from '../search/useCatalogueSearch';

const OWN_BOOKS = { limit: 20, entities: ['book'] } as const;

export interface Candidate {
  group: 'books' | 'wishes' | 'editions';
  shown: Pick<Book, 'title' | 'authors' | 'coverUrl'> & Partial<Pick<Book, 'publisher' | 'year'>>;
  sought: SoughtBook & Work;
}

interface Candidates {
  candidates: Candidate[];
  hasSearchedDevice: boolean;
  catalogueFailed: boolean;
  submit: () => void;
}

/** The books that a search may mean: the reader's own and their wishes, then the catalogues'. */
export function useCandidates(query: string): Candidates {
  const library = useLibrary();
  const { hits, complete } = useLibrarySearch(query, OWN_BOOKS);
  const { asked, search, submit } = useCatalogueSearch(query);
  const books = hits.flatMap(({ id }) => library.row('book', id) ?? []);
  const wishes = matchTexts(
    library.rows('wishItem'),
    ({ title, authors }) => [title, ...authors].join(' '),
    query,
  );
  const editions = (asked && !search.isPlaceholderData && search.data?.results) || [];
  return {
    candidates: [
      // Without its ISBN: a title does not say that the shop's edition is the reader's.
      ...books.map((book): Candidate => ({
        group: 'books',
        shown: book,
        sought: pick(book, ['id', 'title', 'authors', 'originalTitle', 'series']),
      })),
      ...wishes.map((wish): Candidate => ({
        group: 'wishes',
        shown: { title: wish.title, authors: wish.authors, coverUrl: null },
        sought: pick(wish, ['title', 'authors', 'series']),
      })),
      ...editions.map((edition): Candidate => ({
        group: 'editions',
        shown: edition,
        sought: bookFrom(edition),
      })),
    ],
    hasSearchedDevice: complete,
    catalogueFailed: asked !== '' && search.isError,
    submit,
  };
}
