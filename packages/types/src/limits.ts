export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  booksPerReader: 100_000,
  /** Of quotes and notes. The operator sets the limits of a whole library. */
  writingBytesPerBook: 5 * MEGABYTE,
  changesPerMonth: 2_000_000,
  freeBooks: 5,
  trialHours: 168,
  trashDays: 30,
  changesPerPush: 1000,
  bytesPerPush: 5 * MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  importBytes: 50 * MEGABYTE,
  fetchedBytes: 5 * MEGABYTE,
  fetchSeconds: 8,
  codeTries: 5,
  codeMinutes: 10,
  /** For how long a retry gets the first try's reply. */
  heldReplyMinutes: 10,
} as const;

export const LIBRARIAN_LIMITS = {
  /** Per day with Pro or the trial, and per month otherwise. */
  uses: { day: 30, month: 10 },
  reads: 40,
  unread: 60,
  passages: 20,
  passageCharacters: 24_000,
  questionCharacters: 500,
  seconds: 280,
} as const;
