import { daysUntilDue, type Loan } from '@rafta/logic/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Cluster } from '@/components/layout/Cluster';
import { Pill } from '@/components/display/Pill';
import { useToday } from '@/state/today';

interface Props {
  loan: Pick<Loan, 'dueAt' | 'acceptedAt'> & Partial<Pick<Loan, 'linkEnded'>>;
  /** Only a circle's member can accept. */
  toMember: boolean;
}

export function LoanPills({ loan, toMember }: Props): ReactElement | null {
  const { t } = useTranslation('loans');
  const days = daysUntilDue(loan, useToday().date);
  const isDisputed = loan.linkEnded === 'declined';
  if (days === null && !toMember && !isDisputed) return null;
  return (
    <Cluster>
      {days !== null && days < 0 && <Pill tone="danger" label={t('late', { count: -days })} />}
      {days === 0 && <Pill tone="warning" label={t('dueToday')} />}
      {days !== null && days > 0 && <Pill label={t('dueIn', { count: days })} />}
      {isDisputed && <Pill tone="danger" label={t('disputed')} />}
      {toMember && (
        <Pill
          tone={loan.acceptedAt ? 'success' : 'warning'}
          label={t(loan.acceptedAt ? 'accepted' : 'unconfirmed')}
        />
      )}
    </Cluster>
  );
}
