export const CATALOGUE_ERRORS = {
  invalid_image: 400,
  link_refused: 400,
  image_too_large: 413,
  page_unreadable: 422,
  catalogue_unavailable: 503,
  site_unavailable: 503,
} as const;
