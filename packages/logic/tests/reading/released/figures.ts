/** The figures of a library of one book, by the rules of any version. */
export function figuresOf(library, reading) {
  const zone = 'Europe/Istanbul';
  const [book] = library.rows('book');
  const totals = ['2026', '2026-01', '2026-02', '2026-03'].map((period) => {
    const { seconds, pages, daysRead, finishes } = reading.totalsIn(
      library,
      reading.periodOf(period),
      zone,
    );
    return [period, seconds, pages, daysRead, finishes.length];
  });
  const reads = reading
    .readsOf(library, book, zone)
    .filter(({ finished, startedOn }) => finished || startedOn)
    .map(({ startedOn, finishedOn, finished }) => [startedOn, finishedOn, finished]);
  return { page: book.currentPage, totals, reads, bestStreak: reading.bestStreak(library, zone) };
}
