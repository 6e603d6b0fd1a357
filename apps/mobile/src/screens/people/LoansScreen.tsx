import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import { LoanList } from '@/features/people/loans/LoanList';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  /** Shows one book's history. */
  bookId?: string;
}

export function LoansScreen({ route }: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('loans');
  const bookId = route.params?.bookId;
  return (
    <PeopleScreen scroll={false} title={t(bookId ? 'history' : 'title')}>
      <LoanList bookId={bookId} />
    </PeopleScreen>
  );
}
