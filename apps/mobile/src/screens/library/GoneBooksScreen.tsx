import { goneBooks } from '@rafta/logic/books';
import { orderBy } from 'es-toolkit';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SpreadList } from '@/components/lists/SpreadList';
import { SelectingTopBar } from '@/entities/selection/SelectingTopBar';
import { selectableItem, useSelectable, useSelection } from '@/entities/selection/useSelection';
import { GoneBookRow } from '@/features/library/copies/GoneBookRow';
import { useLibraryValue } from '@/state/records';
import { SelectionBar } from './SelectionBar';

export function GoneBooksScreen(): ReactElement {
  const { t } = useTranslation(['copies', 'shelf']);
  const gone = useLibraryValue(goneBooks);
  const books = useMemo(
    () => orderBy(gone, [({ partedOn }): string => partedOn ?? '', 'addedAt'], ['desc']),
    [gone],
  );
  const selection = useSelection();
  useSelectable(selection, books);
  return (
    <Screen
      scroll={false}
      header={
        <SelectingTopBar
          title={t('gone.title')}
          meta={t('shelf:books', { count: books.length })}
          selection={selection}
          hasBooks={books.length > 0}
        />
      }
      footer={selection.ids && <SelectionBar selection={selection} />}
    >
      {books.length > 0 ? (
        <SpreadList
          data={books}
          extraData={selection.ids}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <GoneBookRow {...selectableItem(selection, item)} />}
        />
      ) : (
        <EmptyState icon={HandHeart} title={t('gone.emptyTitle')} message={t('gone.empty')} />
      )}
    </Screen>
  );
}
