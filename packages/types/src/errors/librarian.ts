export const LIBRARIAN_ERRORS = {
  book_unknown: 422,
  no_books_found: 422,
  quota_exceeded: 429,
  librarian_failed: 502,
  librarian_unavailable: 503,
  librarian_timeout: 504,
} as const;
