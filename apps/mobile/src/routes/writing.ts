import type { PassageKind } from '@rafta/logic/writing';

export type WritingRoutes = {
  Review: { bookId: string };
  /** All the reader's quotes, or with parameters one book's quotes or notes. */
  Quotes: { bookId?: string; entity?: PassageKind } | undefined;
  /** One quote or note: `rafta://passages/quote/<id>`. */
  Passage: { entity: PassageKind; id: string };
  /** Without an `id` it writes a new one, and offers `page` as its page. */
  EditPassage: { bookId: string; entity: PassageKind; id?: string; page?: number; from?: 'photo' };
  QuoteCapture: { bookId: string };
  Pdf: { bookId: string };
};
