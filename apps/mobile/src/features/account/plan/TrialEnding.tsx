import { LIMITS } from '@rafta/types';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import { useNavigation } from '@/lib/navigation';
import { deviceStore } from '@/state/deviceStore';
import { useEntitlement, useOwnBookCount } from '@/state/plan';

const WARNING_DAYS = 2;

/** The end of the trial whose notice the reader last dismissed. */
const useTrialNotice = deviceStore('trialNotice', { endsAt: 0 });

/** Says once, while there is still time, what the end of the trial will lock. */
export function TrialEnding(): ReactElement {
  const { t } = useTranslation('plan');
  const { navigate } = useNavigation();
  const { plan, endsAt, trialDaysLeft } = useEntitlement();
  const dismissed = useTrialNotice((last) => last.endsAt === endsAt);
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void useTrialNotice.loaded.then(() => setLoaded(true));
  }, []);

  const close = (): void => void useTrialNotice.setState({ endsAt });
  return (
    <ConfirmSheet
      visible={loaded && !dismissed && plan === 'trial' && trialDaysLeft <= WARNING_DAYS}
      onClose={close}
      title={t('ending.title', { count: trialDaysLeft })}
      message={t('trialTerms.text')}
      confirmLabel={t('ending.seePlans')}
      cancelLabel={t('ending.later')}
      onConfirm={() => {
        close();
        navigate('Paywall');
      }}
    >
      <BooksToLock />
    </ConfirmSheet>
  );
}

function BooksToLock(): ReactElement | null {
  const { t } = useTranslation('plan');
  const count = useOwnBookCount() - LIMITS.freeBooks;
  return count > 0 ? <Notice tone="warning" message={t('ending.locking', { count })} /> : null;
}
