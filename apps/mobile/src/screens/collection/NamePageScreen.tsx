import { isPageField, spellingOf, type PageField } from '@rafta/logic/collection';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SelectingTopBar } from '@/entities/selection/SelectingTopBar';
import { SelectionActions } from '@/entities/selection/SelectionActions';
import { useSelection } from '@/entities/selection/useSelection';
import { FIELD_ICONS } from '@/features/collection/fieldIcons';
import { NamedBooks } from '@/features/collection/page/NamedBooks';
import { RenameSheet } from '@/features/collection/page/RenameSheet';
import { SeriesBooks } from '@/features/collection/page/SeriesBooks';
import { RelatedSuggestions } from '@/features/collection/suggestions/SuggestionList';
import { LendBooksSheet } from '@/features/people/loans/LendSheet';
import type { ScreenProps } from '@/lib/navigation';
import { useRows } from '@/state/records';

type Props = ScreenProps<{ field?: PageField; name?: string } | undefined>;

/** The page of a series, an author, a translator or a publisher. */
export function NamePageScreen({ route: { params }, navigation }: Props): ReactElement {
  const { t } = useTranslation(['names', 'common']);
  const field = isPageField(params?.field) ? params.field : 'series';
  const books = useRows('book');
  const [renaming, setRenaming] = useState(false);
  // The page follows its books to a new name, and back if that is undone.
  const [laterNames, setLaterNames] = useState<string[]>([]);
  const follow = (next: string): void => setLaterNames([...laterNames, next]);
  const firstName = params?.name ?? '';
  const name = useMemo(
    () => [firstName, ...laterNames].map((held) => spellingOf(books, field, held)).find(Boolean),
    [books, field, firstName, laterNames],
  );
  const selection = useSelection();
  if (name === undefined && selection.ids) selection.setIds(null);

  const Books = field === 'series' ? SeriesBooks : NamedBooks;
  const header = (
    <SelectingTopBar title={t(`one.${field}`)} selection={selection} hasBooks={name !== undefined}>
      {name !== undefined && (
        <IconButton icon={Pencil} label={t('common:rename')} onPress={() => setRenaming(true)} />
      )}
    </SelectingTopBar>
  );
  return (
    <Screen
      header={header}
      footer={
        selection.ids && <SelectionActions selection={selection} LendSheet={LendBooksSheet} />
      }
      scroll={false}
      width="readable"
    >
      {name === undefined ? (
        <EmptyState
          icon={FIELD_ICONS[field]}
          tone="neutral"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('title'), onPress: () => navigation.popTo('CollectionIndex') }}
        />
      ) : (
        <>
          <Books
            field={field}
            name={name}
            selection={selection}
            footer={<RelatedSuggestions field={field} name={name} onMerge={follow} />}
          />
          <RenameSheet
            field={field}
            name={name}
            visible={renaming}
            onClose={() => setRenaming(false)}
            onRename={follow}
          />
        </>
      )}
    </Screen>
  );
}
