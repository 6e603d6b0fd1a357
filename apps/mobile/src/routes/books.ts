export const ADD_TABS = ['search', 'scan', 'manual'] as const;
export type AddTab = (typeof ADD_TABS)[number];

export type BooksRoutes = {
  Books: undefined;
  Search: undefined;
  /** `ask` shows the shelf picker, as for a book that has just been added. */
  Book: { bookId: string; ask?: 'shelf' };
  EditBook: { bookId: string };
  AddBook: { shelfId?: string; tab?: AddTab; query?: string } | undefined;
};
