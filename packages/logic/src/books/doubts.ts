import type { Book } from '@rafta/types';
import type { BookDetails } from './fields';

export type Doubt = 'shortYear' | 'hijriYear' | 'futureYear' | 'futureDate' | 'belowCurrentPage';

const FIRST_FOUR_DIGIT_YEAR = 1000;
const FIRST_PRINTING_YEAR = 1450;

function doubtAboutYear(year: number, today: string): Doubt | null {
  // Books that appear in autumn often carry the next year.
  if (year > Number(today.slice(0, 4)) + 1) return 'futureYear';
  if (year < 0 || year >= FIRST_PRINTING_YEAR) return null;
  return year < FIRST_FOUR_DIGIT_YEAR ? 'shortYear' : 'hijriYear';
}

/** Why a valid value is more likely a slip. The reader is asked, and can still save it. */
export function doubtAbout(
  { year, printedYear, pageCount, acquiredOn }: Partial<BookDetails>,
  today: string,
  book?: Pick<Book, 'status' | 'currentPage'>,
): Doubt | null {
  if (typeof year === 'number' && !printedYear) return doubtAboutYear(year, today);
  if (acquiredOn && acquiredOn > today) return 'futureDate';
  const isBelow = pageCount && book && book.status !== 'finished' && pageCount < book.currentPage;
  return isBelow ? 'belowCurrentPage' : null;
}
