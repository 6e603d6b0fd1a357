import type { LibrarianKind } from '@rafta/types/endpoints/librarian';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useTheme } from '@/theme';
import { KINDS } from './kinds';

export function Waiting({ kind }: { kind: LibrarianKind }): ReactElement {
  const { t } = useTranslation('librarian');
  const { accent } = useTheme();
  const doing = t(`${kind}.waiting`);
  useAnnouncement(doing);
  return (
    <EmptyState icon={KINDS[kind].icon} title={doing} message={t('patience')}>
      <ActivityIndicator aria-label={doing} color={accent.text} />
    </EmptyState>
  );
}
