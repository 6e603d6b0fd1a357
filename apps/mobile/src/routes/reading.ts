export type ReadingRoutes = {
  /** `stop` asks for the page at once, as the lock screen's button does. */
  Timer: { stop?: string } | undefined;
};
