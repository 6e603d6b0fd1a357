import * as z from 'zod';
import { instant } from './fields';

/** Error codes with their HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  code_wrong: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  method_not_allowed: 405,
  nickname_taken: 409,
  too_large: 413,
  app_too_old: 426,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,

  // People
  nickname_refused: 400,
  name_refused: 400,
  nickname_required: 403,
  suspended: 403,
  requests_off: 403,
  invite_unknown: 404,
  circle_full: 409,
  too_many_circles: 409,
  too_many_shares: 409,
  loan_closed: 409,

  // Households
  household_code_unknown: 404,
  household_full: 409,
  already_in_household: 409,
  own_invitation: 409,
  too_many_invitations: 409,

  // Account
  identity_refused: 400,
  account_deleted: 401,
  receipt_invalid: 400,
  receipt_taken: 409,
  purchase_pending: 409,
  identity_unavailable: 503,
  purchases_unavailable: 503,

  // Librarian
  book_unknown: 422,
  no_books_found: 422,
  quota_exceeded: 429,
  librarian_failed: 502,
  librarian_unavailable: 503,
  librarian_timeout: 504,

  // Catalogue
  invalid_image: 400,
  link_refused: 400,
  pictures_full: 409,
  image_too_large: 413,
  page_unreadable: 422,
  catalogue_unavailable: 503,
  site_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), resetsAt: instant.optional() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
