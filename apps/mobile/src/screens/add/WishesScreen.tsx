import { orderBy, sortBy } from 'es-toolkit';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SpreadList } from '@/components/lists/SpreadList';
import { HousemateWishRow } from '@/features/add/wishes/HousemateWishRow';
import { NewWishSheet } from '@/features/add/wishes/NewWishSheet';
import { WishMenu } from '@/features/add/wishes/WishMenu';
import { WishRow } from '@/features/add/wishes/WishRow';
import type { ScreenProps } from '@/lib/navigation';
import { useLoaded, useRow, useRows } from '@/state/records';

export function WishesScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('wishes');
  const loaded = useLoaded();
  const rows = useRows('wishItem');
  const shown = useRows('housemateWish');
  const wishes = useMemo(
    () => [...orderBy(rows, ['createdAt'], ['desc']), ...sortBy(shown, ['housemateId', 'title'])],
    [rows, shown],
  );
  const [flow, setAdding] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = useRow('wishItem', chosenId);
  const add = (): void => setAdding(true);

  const header = (
    <TopBar
      title={t('title')}
      meta={wishes.length > 0 ? t('count', { count: wishes.length }) : undefined}
      onBack={navigation.goBack}
      actions={<IconButton icon={Plus} variant="solid" label={t('new.title')} onPress={add} />}
    />
  );
  const empty = (
    <EmptyState
      icon={Heart}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.paste'), onPress: add }}
    />
  );
  return (
    <>
      <Screen header={header} scroll={loaded && wishes.length === 0}>
        {loaded && wishes.length === 0 ? (
          empty
        ) : (
          <SpreadList
            subject={wishes[0]?.id}
            data={wishes}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) =>
              'housemateId' in item ? (
                <HousemateWishRow wish={item} />
              ) : (
                <WishRow wish={item} onMenu={() => setChosenId(item.id)} />
              )
            }
            ListEmptyComponent={BooksSkeleton}
          />
        )}
      </Screen>
      <NewWishSheet visible={flow} onClose={() => setAdding(false)} />
      <WishMenu wish={chosen} onClose={() => setChosenId(undefined)} />
    </>
  );
}
