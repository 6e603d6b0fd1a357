import { nameIndex, PAGE_FIELDS, type Spelling, type PageField } from '@rafta/logic/collection';
import { matchTexts } from '@rafta/logic/search';
import type { Book } from '@rafta/types';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { SpreadList } from '@/components/lists/SpreadList';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useNavigation } from '@/lib/navigation';
import { useTask } from '@/lib/scheduler';
import { useRows } from '@/state/records';
import { useLayout, useTheme } from '@/theme';
import { CoverStack } from './CoverStack';
import { FIELD_ICONS } from './fieldIcons';
import { useSuggestions } from './suggestions/useSuggestions';

function* indexOf(
  books: readonly Book[],
  field: PageField,
): Generator<void, { field: PageField; entries: Spelling[] }> {
  return { field, entries: yield* nameIndex(books, field) };
}

export function NameIndex(): ReactElement {
  const { t } = useTranslation(['names', 'shelf']);
  const { size, space } = useTheme();
  const { gutter, sizeClass } = useLayout();
  const navigation = useNavigation();
  const books = useRows('book');
  const [chosen, setChosen] = useState<PageField>();
  const field = chosen ?? (books.some(({ series }) => series.length > 0) ? 'series' : 'authors');
  const [query, setQuery] = useState('');
  const buildIndex = useCallback(() => indexOf(books, field), [books, field]);
  const { value: index } = useTask(buildIndex);
  const entries = index?.field === field ? index.entries : undefined;
  const shown = useMemo(
    () => (entries && query.trim() ? matchTexts(entries, ({ name }) => name, query) : entries),
    [entries, query],
  );

  const head = (
    <View
      style={{
        gap: space.md,
        paddingBottom: space.xs,
        paddingHorizontal: sizeClass === 'wide' ? gutter / 2 : 0,
      }}
    >
      <SuggestionsRow />
      <UnderlineTabs
        label={t('title')}
        options={PAGE_FIELDS.map((value) => ({ value, label: t(`all.${value}`) }))}
        value={field}
        onChange={setChosen}
      />
      <SearchField label={t('find')} value={query} onChangeText={setQuery} />
    </View>
  );
  const empty = entries?.length ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
    />
  ) : (
    <EmptyState icon={FIELD_ICONS[field]} title={t(`none.${field}`)} message={t('none.message')} />
  );
  return (
    <SpreadList
      data={shown ?? []}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <ContainerRow
          fill
          leading={<CoverStack books={item.books} width={size.tileSmall} />}
          title={item.name}
          meta={t('shelf:books', { count: item.books.length })}
          onPress={() => navigation.push('NamePage', { field, name: item.name })}
        />
      )}
      ListHeaderComponent={head}
      ListEmptyComponent={entries ? empty : <BooksSkeleton />}
    />
  );
}

function SuggestionsRow(): ReactElement {
  const { t } = useTranslation('names');
  const navigation = useNavigation();
  const count = useSuggestions()?.length;
  const found = count ? t('suggestions.count', { count }) : t('suggestions.none');
  return (
    <ContainerRow
      icon={Sparkles}
      tone={count ? 'accent' : undefined}
      title={t('suggestions.title')}
      meta={count === undefined ? t('suggestions.looking') : found}
      onPress={() => navigation.navigate('CollectionSuggestions')}
    />
  );
}
