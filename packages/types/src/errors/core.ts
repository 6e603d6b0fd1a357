/** Error codes with their HTTP status. */
export const CORE_ERRORS = {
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
} as const;
