export type PagesRoutes = {
  Review: { bookId: string };
  /** All the reader's quotes, or with parameters one book's quotes or notes. */
  Quotes: { bookId?: string; entity?: 'quote' | 'note' } | undefined;
  /** One quote or note: `rafta://passages/quote/<id>`. */
  Passage: { entity: 'quote' | 'note'; id: string };
};
