import { countGoneBooks, type BookListing } from '@rafta/logic/books';
import { BOOK_STATUSES } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue } from '@/state/records';
import { useBookView } from './bookView';

export function StatusChips({ shown }: { shown: BookListing | null }): ReactElement {
  const { t } = useTranslation(['browse', 'book', 'copies']);
  const [{ filter }, change] = useBookView();
  const navigation = useNavigation();
  const gone = useLibraryValue((library) => countGoneBooks(library));
  return (
    <ChipRow label={t('book:statusLabel')}>
      <Chip
        label={t('all')}
        count={shown?.total}
        selected={!filter.status}
        onPress={() => change({ filter: { ...filter, status: undefined } })}
      />
      {BOOK_STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`book:status.${status}`)}
          count={shown ? (shown.byStatus[status] ?? 0) : undefined}
          tone={status}
          selected={filter.status === status}
          onPress={() => change({ filter: { ...filter, status } })}
        />
      ))}
      {gone > 0 && (
        <Chip
          label={t('copies:gone.title')}
          count={gone}
          onPress={() => navigation.navigate('GoneBooks')}
        />
      )}
    </ChipRow>
  );
}
