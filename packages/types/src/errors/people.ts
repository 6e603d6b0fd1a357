export const PEOPLE_ERRORS = {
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
} as const;
