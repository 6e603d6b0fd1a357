import { groupLoans, type Loan } from '@rafta/logic/people';
import type { ReplyOf } from '@rafta/types';
import { listBorrowed } from '@rafta/types/endpoints/loans';
import type { UseQueryResult } from '@tanstack/react-query';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError } from '@/api/client';
import { useEndpoint } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { TabPage } from '../TabPage';
import { LongList } from '@/components/lists/LongList';
import { Caption } from '@/components/text/Meta';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useLibraryValue, useRow } from '@/state/records';
import { useToday } from '@/state/today';
import { useTheme } from '@/theme';
import { LendBookButton } from './LendBookButton';
import { LoanMenu } from './LoanMenu';
import { MemberLoanRow } from '../MemberLoanRow';
import { OwnLoanRow } from './OwnLoanRow';
import { PullToRefresh } from '../PullToRefresh';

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
          refreshControl={<PullToRefresh />}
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
      {!bookId && <LendBookButton />}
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

/** The only part of the list that needs the network, so it shows its own errors. */
function Borrowed({
  query,
}: {
  query: UseQueryResult<ReplyOf<typeof listBorrowed>, ApiError>;
}): ReactElement | null {
  const { t } = useTranslation(['loans', 'common']);
  const { space } = useTheme();
  const { data, error, refetch } = query;
  if (!error && !data?.loans.length) return null;
  return (
    <View>
      <GroupCaption group="borrowed" />
      {error && (
        <Notice
          message={t(error.code === 'offline' ? 'borrowedOffline' : 'borrowedFailed')}
          action={{ label: t('common:retry'), onPress: refetch }}
          style={{ marginTop: space.md }}
        />
      )}
      {data?.loans.map((loan) => (
        <MemberLoanRow key={loan.lender.id + loan.id} loan={loan} />
      ))}
    </View>
  );
}

type LoanGroup = 'overdue' | 'out' | 'borrowed' | 'returned';

function GroupCaption({ group }: { group: LoanGroup }): ReactElement {
  const { t } = useTranslation('loans');
  const { space } = useTheme();
  return (
    <Caption
      role="heading"
      aria-level={2}
      tone={group === 'overdue' ? 'danger' : 'muted'}
      style={{ paddingTop: space.section }}
    >
      {t(`groups.${group}`)}
    </Caption>
  );
}
