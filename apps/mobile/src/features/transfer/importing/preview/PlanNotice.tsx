import { LIMITS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useNavigation } from '@/lib/navigation';
import { useEntitlement, useOwnBookCount } from '@/state/plan';

interface Props {
  arriving: number;
  /** Books of the file that there is no room for. */
  withheld: number;
}

/** States the five-book rule when it affects the books about to be imported. */
export function PlanNotice({ arriving, withheld }: Props): ReactElement | null {
  const { t } = useTranslation('importing');
  const { navigate } = useNavigation();
  const { plan } = useEntitlement();
  const owned = useOwnBookCount();
  const limit = LIMITS.freeBooks;
  const leftOver = t('plan.withheld', { count: withheld });

  if (withheld > 0 && plan === 'free') {
    return (
      <Notice
        tone="warning"
        title={t('plan.freeTitle', { limit })}
        message={`${leftOver} ${t('plan.later')}`}
        action={{ label: t('plan.seePro'), onPress: () => navigate('Paywall') }}
      />
    );
  }
  if (withheld > 0) {
    const title = t('plan.fullTitle', { limit: LIMITS.booksPerReader });
    return <Notice tone="warning" title={title} message={leftOver} />;
  }
  if (plan !== 'trial' || arriving === 0 || owned + arriving <= limit) return null;
  return <Notice title={t('plan.trialTitle')} message={t('plan.trial', { limit })} />;
}
