export type ReadingRoutes = {
  /** `stop` asks for the page at once, as the lock screen's button does. */
  Timer: { stop?: string } | undefined;
  /** Every session, or one day's. */
  ReadingHistory: { date?: string } | undefined;
  /** The latest year that has a summary, unless one is named. */
  YearInReading: { year?: string } | undefined;
};
