import { HOUR_MS } from '@rafta/logic/dates';
import { searchTrash, type TrashItem } from '@rafta/logic/trash';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { SpreadList } from '@/components/lists/SpreadList';
import { Text } from '@/components/text/Text';
import { useTask } from '@/lib/scheduler';
import { useNow } from '@/lib/useNow';
import { useLayout, useTheme } from '@/theme';
import { TrashItemSheet } from './TrashItemSheet';
import { TrashRow } from './TrashRow';

const MIN_ITEMS_FOR_SEARCH = 8;

export function TrashList({ items }: { items: readonly TrashItem[] }): ReactElement {
  const { t } = useTranslation('trash');
  const { gutter } = useLayout();
  const { space } = useTheme();
  const now = useNow(HOUR_MS);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<TrashItem>();
  const [isOpen, setOpen] = useState(false);
  const search = useCallback(() => searchTrash(items, query), [items, query]);
  const found = useTask(query ? search : null).value;

  function open(item: TrashItem): void {
    setChosen(item);
    setOpen(true);
  }
  return (
    <>
      <View style={{ paddingHorizontal: gutter, paddingBottom: space.sm, gap: space.md }}>
        <Text variant="small" tone="muted">
          {t('explanation')}
        </Text>
        {(items.length >= MIN_ITEMS_FOR_SEARCH || query !== '') && (
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        )}
      </View>
      <SpreadList
        subject={query}
        data={query && found ? found : items}
        keyExtractor={({ entity, id }) => entity + id}
        getItemType={({ entity }) => entity}
        renderItem={({ item }) => <TrashRow item={item} now={now} onPress={() => open(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('noMatchTitle')}
            message={t('noMatchMessage')}
          />
        }
      />
      {chosen && (
        <TrashItemSheet
          key={chosen.id}
          item={chosen}
          now={now}
          visible={isOpen}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
