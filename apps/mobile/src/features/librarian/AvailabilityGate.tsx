import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import type { LibrarianStatus, useLibrarian } from './useLibrarian';

interface Props {
  librarian: ReturnType<typeof useLibrarian>;
  children: (status: LibrarianStatus) => ReactNode;
}

export function AvailabilityGate({ librarian, children }: Props): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'unavailable' });
  return (
    <QueryView query={librarian}>
      {(status) =>
        status.recipient ? (
          children(status)
        ) : (
          <EmptyState icon={Moon} tone="neutral" title={t('title')} message={t('text')} />
        )
      }
    </QueryView>
  );
}
