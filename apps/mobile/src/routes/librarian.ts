export type LibrarianRoutes = {
  Recommend: undefined;
  Summary: { bookId?: string } | undefined;
  AskNotes: undefined;
  ShelfPhoto: { shelfId?: string } | undefined;
};
