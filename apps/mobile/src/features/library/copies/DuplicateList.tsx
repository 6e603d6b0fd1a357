import { findDuplicates, markAsSeparate, unsettledDuplicates } from '@rafta/logic/copies';
import { isMine } from '@rafta/logic/plans';
import type { Book } from '@rafta/types';
import { xor } from 'es-toolkit';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Cluster } from '@/components/layout/Cluster';
import { LongList } from '@/components/lists/LongList';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { CopyRow } from '@/entities/merge/CopyRow';
import { MergeSheet } from '@/entities/merge/MergeSheet';
import { useNavigation } from '@/lib/navigation';
import { useTask } from '@/lib/scheduler';
import { useIsLocked } from '@/state/plan';
import { useLibrary, useLoaded, useRows } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { useTheme } from '@/theme';

/** The rest of a larger group appear as these are merged. */
const MAX_COPIES_SHOWN = 10;

/** Undefined until the reader's own books have been compared once. */
function useDuplicates(): Book[][] | undefined {
  const library = useLibrary();
  const books = useRows('book');
  const compare = useCallback(() => findDuplicates(books.filter(isMine)), [books]);
  const { value } = useTask(useLoaded() ? compare : null);
  return useMemo(() => value && unsettledDuplicates(library, value), [library, value]);
}

export function DuplicateList(): ReactElement {
  const { t } = useTranslation('copies');
  const navigation = useNavigation();
  const library = useLibrary();
  const isLocked = useIsLocked();
  const groups = useDuplicates();
  const [mergingIds, setMergingIds] = useState<string[]>([]);
  const merging = mergingIds.flatMap((id) => library.row('book', id) ?? []);
  const merge = (ids: string[]): void =>
    ids.some(isLocked) ? navigation.navigate('Paywall') : setMergingIds(ids);
  return (
    <>
      <LongList
        data={groups ?? []}
        keyExtractor={([first]) => first?.id ?? ''}
        renderItem={({ item }) => <DuplicateCard copies={item} onMerge={merge} />}
        ListHeaderComponent={
          groups?.length ? (
            <Text tone="muted">{t('duplicates.intro', { count: groups.length })}</Text>
          ) : null
        }
        ListEmptyComponent={
          groups ? (
            <EmptyState
              icon={CopyCheck}
              title={t('duplicates.noneTitle')}
              message={t('duplicates.none')}
            />
          ) : (
            <BooksSkeleton />
          )
        }
      />
      <MergeSheet
        books={merging}
        visible={mergingIds.length > 0}
        onClose={() => setMergingIds([])}
      />
    </>
  );
}

interface CardProps {
  copies: Book[];
  onMerge: (ids: string[]) => void;
}

function DuplicateCard({ copies, onMerge }: CardProps): ReactElement {
  const { t } = useTranslation('copies');
  const { space } = useTheme();
  const navigation = useNavigation();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const shown = copies.slice(0, MAX_COPIES_SHOWN);
  const isPair = copies.length === 2;
  const chosenIds = shown.map(({ id }) => id).filter((id) => isPair || !leftOut.includes(id));
  const keepApart = (): Promise<boolean> =>
    saveWithUndo(t('duplicates.keptApart'), () => markAsSeparate(copies));
  return (
    <Card testID="duplicates" style={{ marginTop: space.lg }}>
      <View>
        <Meta parts={t('duplicates.entries', { count: copies.length })} />
        {shown.map((book) => (
          <CopyRow
            key={book.id}
            book={book}
            selected={isPair ? undefined : chosenIds.includes(book.id)}
            onPress={() =>
              isPair
                ? navigation.navigate('Book', { bookId: book.id })
                : setLeftOut(xor(leftOut, [book.id]))
            }
          />
        ))}
      </View>
      <Cluster>
        <Button
          compact
          variant="tinted"
          label={t('duplicates.merge')}
          disabled={chosenIds.length < 2}
          onPress={() => onMerge(chosenIds)}
        />
        <BusyButton compact variant="bare" label={t('duplicates.separate')} onPress={keepApart} />
      </Cluster>
    </Card>
  );
}
