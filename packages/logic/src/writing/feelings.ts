/** What a review offers. Its `feeling` holds one of these keys, or the reader's own word. */
export const FEELINGS = [
  'moved',
  'inspired',
  'delighted',
  'comforted',
  'gripped',
  'thoughtful',
  'nostalgic',
  'sad',
  'unsettled',
  'angry',
  'confused',
  'bored',
] as const;

export type Feeling = (typeof FEELINGS)[number];

export const isFeeling = (word: string): word is Feeling => FEELINGS.includes(word as Feeling);
