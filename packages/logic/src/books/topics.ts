/** The keys that a book's `topics` hold. The app translates them. */
export const TOPICS = [
  'fiction',
  'classics',
  'shortStories',
  'poetry',
  'drama',
  'essays',
  'mystery',
  'scienceFiction',
  'fantasy',
  'romance',
  'comics',
  'children',
  'biography',
  'history',
  'philosophy',
  'psychology',
  'society',
  'religion',
  'science',
  'technology',
  'business',
  'selfHelp',
  'art',
  'travel',
  'cooking',
] as const;
export type Topic = (typeof TOPICS)[number];

export const isTopic = (key: string): key is Topic => (TOPICS as readonly string[]).includes(key);
