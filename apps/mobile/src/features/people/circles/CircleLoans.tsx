import { listCircleLoans } from '@rafta/types/endpoints/loans';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpoint } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TabPage } from '@/components/layout/TabPage';
import { useTheme } from '@/theme';
import { MemberLoanRow } from '../loans/MemberLoanRow';
import { QueryView } from '@/components/feedback/QueryView';

export function CircleLoans({ circleId }: { circleId: string }): ReactElement {
  const { t } = useTranslation('loans');
  const { space } = useTheme();
  const query = useEndpoint(listCircleLoans, { params: { circleId } }, { staleTime: 0 });
  return (
    <TabPage>
      <QueryView query={query}>
        {({ loans }) =>
          loans.length === 0 ? (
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
            </View>
          )
        }
      </QueryView>
    </TabPage>
  );
}
