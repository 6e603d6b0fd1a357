import { LIMITS } from '@rafta/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useHasHousemates } from '@/entities/owner/useOwnerName';
import { DestinationRow } from '@/entities/shelf/DestinationRow';
import { useNavigation } from '@/lib/navigation';
import { OwnerItem } from './OwnerItem';
import type { AddFlow } from './useAddFlow';

/** Where the next book will go, and whether the plan has room for it. */
export function AddTarget({
  flow,
  children,
}: {
  flow: AddFlow;
  children?: ReactNode;
}): ReactElement {
  const isShared = useHasHousemates();
  return (
    <>
      {flow.needsPro && <BookLimitNotice />}
      <DestinationRow value={flow.destination} onChange={flow.chooseDestination}>
        {isShared && <OwnerItem flow={flow} />}
        {children}
      </DestinationRow>
    </>
  );
}

/** Shown once the last free place is taken, before the reader types another book in vain. */
function BookLimitNotice(): ReactElement {
  const { t } = useTranslation('bookForm');
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('add.full', { count: LIMITS.freeBooks })}
      action={{ label: t('add.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
