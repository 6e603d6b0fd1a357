import { groupLoans, type Loan } from '@rafta/logic/loans';
import { listBorrowed } from '@rafta/types/endpoints/loans';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TabPage } from '@/components/layout/TabPage';
import { useLibraryValue, useRow } from '@/state/records';
import { useToday } from '@/state/today';
import { LongList } from '@/components/lists/LongList';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { Borrowed } from './Borrowed';
import { GroupCaption, type LoanGroup } from './GroupCaption';
import { LendAnyBook } from './LendAnyBook';
import { LoanMenu } from './LoanMenu';
import { OwnLoanRow } from './OwnLoanRow';

const OWN_GROUPS = ['overdue', 'out', 'returned'] as const;

/** Every loan, borrowed books included; or with `bookId`, that book's history. */
export function LoanList({ bookId }: { bookId?: string }): ReactElement {
  const { t } = useTranslation('loans');
  const today = useToday().date;
  const loans = useLibraryValue((library) =>
    bookId ? library.children('loan', bookId) : library.rows('loan'),
  );
  const borrowed = useEndpoint(listBorrowed, {}, { enabled: !bookId, staleTime: 0 });
  const [menu, setMenu] = useState<{ loanId?: string; visible: boolean }>({ visible: false });
  const menuLoan = useRow('loan', menu.loanId);
  const menuBook = useRow('book', menuLoan?.bookId);

  const items = useMemo(() => {
    const groups = groupLoans(loans, today);
    return OWN_GROUPS.flatMap((group): (LoanGroup | Loan)[] =>
      groups[group].length > 0 ? [group, ...groups[group]] : [],
    );
  }, [loans, today]);
  const showsBorrowed = !bookId && (borrowed.isError || Boolean(borrowed.data?.loans.length));

  return (
    <>
      {items.length > 0 || showsBorrowed ? (
        <LongList
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          ListHeaderComponent={showsBorrowed ? <Borrowed query={borrowed} /> : null}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <GroupCaption group={item} />
            ) : (
              <OwnLoanRow loan={item} onPress={() => setMenu({ loanId: item.id, visible: true })} />
            )
          }
        />
      ) : (
        <TabPage>
          {borrowed.isLoading ? (
            <BooksSkeleton />
          ) : (
            <EmptyState icon={HandHelping} title={t('emptyTitle')} message={t('emptyText')} />
          )}
        </TabPage>
      )}
      {!bookId && <LendAnyBook />}
      {menuLoan && menuBook && (
        <LoanMenu
          inList
          key={menuLoan.id}
          loan={menuLoan}
          book={menuBook}
          visible={menu.visible}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </>
  );
}
