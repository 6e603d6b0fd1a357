export type LibraryRoutes = {
  Room: { roomId: string };
  Bookcase: { bookcaseId: string; bookId?: string };
  Shelf: { shelfId: string };
  Unplaced: undefined;
};
