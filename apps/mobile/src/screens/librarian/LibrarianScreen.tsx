import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { ActionGrid } from '@/features/librarian/ActionGrid';
import { QuotaCard } from '@/features/librarian/QuotaCard';
import { useLibrarian } from '@/features/librarian/useLibrarian';
import { AvailabilityGate } from '@/features/librarian/AvailabilityGate';

export function LibrarianScreen(): ReactElement {
  const { t } = useTranslation(['librarian', 'shell']);
  return (
    <Screen width="full" header={<Header title={t('shell:tabs.Librarian')} />}>
      <AvailabilityGate librarian={useLibrarian()}>
        {(quota) => (
          <>
            <QuotaCard quota={quota} />
            <ActionGrid />
            <Notice icon={ShieldCheck} message={t('promise')} />
          </>
        )}
      </AvailabilityGate>
    </Screen>
  );
}
