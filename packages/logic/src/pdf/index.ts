import type { Edit, Row } from '@rafta/types';
import { uniqBy } from 'es-toolkit';
import { derivedId, newId } from '../ids';
import { trash, type Library } from '../library';

export type Bookmark = Row<'bookmark'>;

export const savedPdfPage = (library: Library, bookId: string): number | undefined =>
  library.children('pdfPosition', bookId)[0]?.page;

/** Leaves the book's `currentPage` alone: a glance at the index must not move the spoiler limit. */
export function keepPdfPage(library: Library, bookId: string, page: number): Edit[] {
  const [position] = library.children('pdfPosition', bookId);
  if (position?.page === page) return [];
  const entityId = position?.id ?? derivedId('pdfPosition', bookId);
  return [{ entity: 'pdfPosition', entityId, set: { bookId, page } }];
}

/** In page order. Where two devices marked one page it shows once, by its name if it has one. */
export const listBookmarks = (bookmarks: readonly Bookmark[]): Bookmark[] =>
  uniqBy(
    [...bookmarks].sort((a, b) => a.page - b.page || Number(!a.label) - Number(!b.label)),
    ({ page }) => page,
  );

export const markPage = (bookId: string, page: number, label: string | null = null): Edit[] => [
  { entity: 'bookmark', entityId: newId(), set: { bookId, page, label } },
];

export const unmarkPage = (library: Library, bookId: string, page: number): Edit[] =>
  library
    .children('bookmark', bookId)
    .filter((bookmark) => bookmark.page === page)
    .flatMap(({ id }) => trash(library, 'bookmark', id));
