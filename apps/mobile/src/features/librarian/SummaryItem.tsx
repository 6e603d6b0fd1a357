import { canSummarize } from '@rafta/logic/librarian';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { useNavigation } from '@/lib/navigation';
import type { BookPartProps } from '@/entities/book/bookPart';
import { KINDS } from './kinds';

export function SummaryItem({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'summary' });
  const { navigate } = useNavigation();
  const explainLock = useExplainLock();
  const started = canSummarize(book);
  return (
    <SettingsItem
      icon={KINDS.summary.icon}
      label={t('title')}
      description={started ? undefined : t('needsPage')}
      disabled={!started}
      onPress={() => (locked ? explainLock(book.id) : navigate('Summary', { bookId: book.id }))}
    />
  );
}
