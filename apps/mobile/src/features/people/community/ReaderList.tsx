import { listReaders } from '@rafta/types/endpoints/community';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedEndpoint } from '@/api/pagedQueries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PersonRow } from '../PersonRow';
import { SearchableList } from '../SearchableList';
import { SuspensionGate } from '../SuspensionGate';

export function ReaderList(): ReactElement {
  const { t } = useTranslation('community');
  const [q, setQ] = useState('');
  const pages = usePagedEndpoint(listReaders, { q });
  return (
    <SuspensionGate>
      <SearchableList
        label={t('list.search')}
        pages={pages}
        query={q}
        onSearch={setQ}
        itemsOf={(page) => page.readers}
        keyOf={({ id }) => id}
        renderItem={({ totals: { books }, acceptsRequests, ...person }) => (
          <PersonRow
            person={person}
            meta={[
              books > 0 ? t('list.books', { count: books }) : t('list.newcomer'),
              acceptsRequests && t('list.open'),
            ]}
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            tone="neutral"
            title={t(q ? 'list.noneTitle' : 'list.emptyTitle')}
            message={t(q ? 'list.noneText' : 'list.emptyText')}
          />
        }
      />
    </SuspensionGate>
  );
}
