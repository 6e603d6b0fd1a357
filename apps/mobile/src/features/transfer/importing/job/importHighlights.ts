import {
  countHighlightGroups,
  countHighlights,
  highlightEdits,
  type HighlightedBook,
} from '@rafta/formats/importing';
import { runImport } from './importBooks';

export const importHighlights = (
  books: readonly HighlightedBook[],
  leftOut: readonly HighlightedBook[],
): Promise<void> =>
  runImport(
    (library, run) => ({
      groups: highlightEdits(library, books, run, leftOut),
      total: countHighlightGroups(books),
      outcome: {
        kind: 'highlights',
        run,
        counts: countHighlights(books),
        newBooks: books.filter(({ target }) => !target).length,
      },
    }),
    'highlights',
  );
