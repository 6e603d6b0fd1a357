import type { ReplyOf } from '@rafta/types';
import { listBorrowed } from '@rafta/types/endpoints/loans';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError } from '@/api/client';
import { Notice } from '@/components/feedback/Notice';
import { useTheme } from '@/theme';
import { GroupCaption } from './GroupCaption';
import { MemberLoanRow } from './MemberLoanRow';

/** The one part of the loans list that needs the network, so it fails by itself. */
export function Borrowed({
  query,
}: {
  query: UseQueryResult<ReplyOf<typeof listBorrowed>, ApiError>;
}): ReactElement | null {
  const { t } = useTranslation(['loans', 'common']);
  const { space } = useTheme();
  const { data, error, refetch } = query;
  if (error?.code === 'suspended' || !(error || data?.loans.length)) return null;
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
