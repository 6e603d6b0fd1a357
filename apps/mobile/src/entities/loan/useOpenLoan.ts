import { openLoanOf, type Loan } from '@rafta/logic/people';
import { useLibraryValue } from '@/state/records';

export const useOpenLoan = (bookId: string): Loan | undefined =>
  useLibraryValue((library) => openLoanOf(library, bookId));
