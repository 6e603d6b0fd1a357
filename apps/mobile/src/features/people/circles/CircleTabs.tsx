import type { Circle } from '@rafta/types/endpoints/circles';
import { listCircleLoans, type OutsideLoan } from '@rafta/types/endpoints/loans';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpoint } from '@/api/queries';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { Pill } from '@/components/display/Pill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Divider } from '@/components/layout/Divider';
import { Gutters } from '@/components/layout/Gutters';
import { TabPage } from '../TabPage';
import { ListAction } from '@/components/lists/ListAction';
import { useNavigation } from '@/lib/navigation';
import { useMyId } from '@/state/session';
import { useTheme } from '@/theme';
import { MemberLoanRow } from '../MemberLoanRow';
import { PlainBookRow } from '../PlainBookRow';
import { CircleMembers } from './CircleMembers';
import { SharedBookList } from './SharedBookList';

const TABS = ['books', 'loans', 'members'] as const;

export function CircleTabs({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const circleId = circle.id;
  // Alone in a circle, the next thing to do is to invite someone.
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    circle.members.length > 1 ? 'books' : 'members',
  );
  return (
    <>
      <Gutters>
        <UnderlineTabs
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        />
      </Gutters>
      {tab === 'books' && <SharedBookList circleId={circleId} />}
      {tab === 'loans' && <CircleLoans circleId={circleId} />}
      {tab === 'members' && <CircleMembers circle={circle} />}
      <ListAction
        variant={tab === 'books' ? 'solid' : 'muted'}
        icon={LibraryBig}
        label={t('sharing.action')}
        onPress={() => navigate('CircleSharing', { circleId })}
      />
    </>
  );
}

function CircleLoans({ circleId }: { circleId: string }): ReactElement {
  const { t } = useTranslation('loans');
  const { space } = useTheme();
  const query = useEndpoint(listCircleLoans, { params: { circleId } }, { staleTime: 0 });
  return (
    <TabPage>
      <QueryView query={query}>
        {({ loans, elsewhere }) =>
          loans.length + elsewhere.length === 0 ? (
            <EmptyState
              icon={HandHelping}
              tone="neutral"
              title={t('emptyTitle')}
              message={t('emptyText')}
            />
          ) : (
            <View style={{ marginTop: -space.md }}>
              {loans.map((loan) => (
                <MemberLoanRow key={loan.lender.id + loan.id} loan={loan} />
              ))}
              {elsewhere.map((loan) => (
                <OutsideLoanRow key={loan.lender.id + loan.book.id} {...loan} />
              ))}
            </View>
          )
        }
      </QueryView>
    </TabPage>
  );
}

function OutsideLoanRow({ book, lender }: OutsideLoan): ReactElement {
  const { t } = useTranslation('circles');
  const { push } = useNavigation();
  const isMine = lender.id === useMyId();
  return (
    <>
      <PlainBookRow
        book={book}
        lines={[isMine ? t('books.mine') : t('books.from', { name: lender.nickname })]}
        onPress={() =>
          isMine ? push('Book', { bookId: book.id }) : push('Reader', { readerId: lender.id })
        }
      >
        <Pill tone="warning" label={t('books.lent')} />
      </PlainBookRow>
      <Divider />
    </>
  );
}
