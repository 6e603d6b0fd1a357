import type { Library } from '@rafta/logic/sync';
import { trash } from '@rafta/logic/trash';
import { HIGHLIGHT_LOG_LIMITS, type Book, type Edit } from '@rafta/types';
import { chunk, groupBy } from 'es-toolkit';
import { atOnce } from '../../files';
import { idsOf, type ImportRun } from '../saving/importRun';
import { splitIntoNotes } from '../saving/writing';
import { entityFor, planHighlights, type HighlightChange } from './planHighlights';
import { isPost, leftOutKey, type HighlightedBook } from './previewHighlights';
import { timeOf } from './timeOf';
import { logEntryOf } from './versions';

const HIGHLIGHTS_PER_GROUP = 80;

/** About how many groups of edits these books give. */
export const countHighlightGroups = (books: readonly HighlightedBook[]): number =>
  books.reduce((sum, { changes }) => sum + 1 + Math.ceil(changes.length / HIGHLIGHTS_PER_GROUP), 1);

/** Makes the e-book, or names the authors of a book that has none. */
function bookEdits(
  entityId: string,
  { source, gainsAuthors }: HighlightedBook,
  existing: Book | undefined,
): Edit[] {
  const { title, authors, series, keys } = source;
  if (!existing) {
    return [
      {
        entity: 'book',
        entityId,
        set: { title, authors, series, format: 'ebook', sourceKey: keys[0] },
      },
    ];
  }
  return gainsAuthors && existing.authors.length === 0
    ? [{ entity: 'book', entityId, set: { authors } }]
    : [];
}

/**
 * Highlights are saved together with their log, so an import that stops halfway can be run again.
 * `leftOut` are the books that the next import should leave out too.
 */
export function* highlightEdits(
  library: Library,
  books: readonly HighlightedBook[],
  run: ImportRun,
  leftOut: readonly HighlightedBook[] = [],
): Generator<Edit[], void> {
  const nextId = idsOf(run);
  const now = Date.parse(run.startedAt);

  function editsOf(bookId: string, { passage: { highlight }, outdated }: HighlightChange): Edit[] {
    const entity = entityFor(highlight);
    const time = timeOf(highlight.date);
    const made = time !== null && time <= now && { createdAt: new Date(time).toISOString() };
    const rewritten = outdated.find((held) => held.entity === entity);
    const written = splitIntoNotes(highlight.text).map((text, part): Edit => {
      const set = { bookId, text, page: highlight.page, ...made };
      const record =
        rewritten && part === 0
          ? { entityId: rewritten.id, base: library.textStamp(entity, rewritten.id) }
          : { entityId: nextId() };
      return { entity, set, ...record } as Edit;
    });
    const absorbed = outdated.filter((held) => held !== rewritten);
    return [...written, ...absorbed.flatMap((held) => trash(library, held.entity, held.id))];
  }

  const byTarget = groupBy(books, ({ source, target }) => target?.id ?? source.keys.join());
  for (const sharing of Object.values(byTarget)) {
    const [first] = sharing as [HighlightedBook];
    // Planned afresh, since a sync may have changed the book while the reader looked at the preview.
    const existing = first.target && library.row('book', first.target.id);
    const highlights = sharing.flatMap((book) => book.source.highlights);
    const { changes } = atOnce(planHighlights(library, highlights, existing?.id));
    const sources = sharing
      .flatMap((book) => book.source.keys)
      .slice(0, HIGHLIGHT_LOG_LIMITS.sources);
    const bookId = existing?.id ?? nextId();
    yield bookEdits(bookId, first, existing);
    for (const group of chunk(changes, HIGHLIGHTS_PER_GROUP)) {
      const logged = group.flatMap(({ passage }) => [passage, ...passage.replaced].map(logEntryOf));
      yield [
        ...group.flatMap((change) => editsOf(bookId, change)),
        ...chunk(logged, HIGHLIGHT_LOG_LIMITS.entries).map((entries): Edit => ({
          entity: 'highlightLog',
          entityId: nextId(),
          set: { bookId, sources, entries },
        })),
      ];
    }
  }

  const dismissed = new Set(library.rows('dismissal').map(({ key }) => key));
  yield leftOut
    .filter(({ source }) => !dismissed.has(leftOutKey(source)) && !isPost(source))
    .map(({ source }) => ({
      entity: 'dismissal',
      entityId: nextId(),
      set: { key: leftOutKey(source), name: source.title },
    }));
}
