export const ACCOUNT_ERRORS = {
  identity_refused: 400,
  receipt_invalid: 400,
  receipt_taken: 409,
  purchase_pending: 409,
  identity_unavailable: 503,
  purchases_unavailable: 503,
} as const;
