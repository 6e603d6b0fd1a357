import { findsInShop, shopCandidates, type ShopFind } from '@rafta/logic/checking';
import { ownsTheWork } from '@rafta/logic/collection';
import type { Quad } from '@rafta/logic/pictures';
import { partition } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Cluster } from '@/components/layout/Cluster';
import { Section } from '@/components/layout/Section';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Text } from '@/components/text/Text';
import { discardPhoto } from '@/device/photos';
import type { Photo } from '@/device/photoTypes';
import { useNavigation } from '@/lib/navigation';
import { runTask } from '@/lib/scheduler';
import { currentLibrary } from '@/state/records';
import { ResultRow } from '../ResultRow';
import { MarkedPhoto } from '../shelfPhoto/MarkedPhoto';
import { onAccountChange, readSpines } from '../shelfPhoto/readings';
import { ReadingStatus, useIsReading } from '../shelfPhoto/ReadingStatus';
import { VerdictPill } from '../verdict/VerdictPill';
import { VERDICT_LOOKS } from '../verdict/verdictLooks';

const READING_KEY = 'shop';

interface ShopShelf {
  photo: Photo;
  finds: ShopFind[];
  spines: Quad[];
}

const useShopShelf = create<{ shelf?: ShopShelf }>(() => ({}));

function showShelf(shelf?: ShopShelf): void {
  const earlier = useShopShelf.getState().shelf;
  useShopShelf.setState({ shelf });
  if (earlier) discardPhoto(earlier.photo);
}

onAccountChange(showShelf);

function readShopShelf(photo: Photo): Promise<void> {
  showShelf();
  return readSpines(READING_KEY, photo, {
    books: () => ({ candidates: shopCandidates(currentLibrary()) }),
    async onRead(spines, _, signal) {
      const finds = await runTask(findsInShop(currentLibrary(), spines), signal);
      showShelf({ photo, finds, spines: spines.map(({ outline }) => outline) });
    },
  });
}

/** Marks what the reader owns or wants on a photo of a shop's shelf. It saves nothing. */
export function CheckByPhoto(): ReactElement {
  const { t } = useTranslation('shelfCheck');
  const { shelf } = useShopShelf();
  const isReading = useIsReading(READING_KEY);
  const chooser = usePhotoChooser({ title: t('takePhoto'), onPhoto: readShopShelf });
  return (
    <>
      <ReadingStatus readingKey={READING_KEY} />
      {shelf && <Finds {...shelf} onNext={chooser.open} />}
      {!shelf && !isReading && (
        <EmptyState
          icon={Camera}
          title={t('shop.title')}
          message={t('shop.message')}
          action={{ label: t('takePhoto'), icon: Camera, onPress: chooser.open }}
        />
      )}
      {chooser.sheet}
    </>
  );
}

function Finds({ photo, finds, spines, onNext }: ShopShelf & { onNext: () => void }): ReactElement {
  const { t } = useTranslation(['shelfCheck', 'verdict']);
  const navigation = useNavigation();
  const wantedFirst = partition(finds, ({ verdict }) => !ownsTheWork(verdict)).flat();

  function open({ verdict: { copies, wish, volume } }: ShopFind): void {
    if (copies[0]) navigation.navigate('Book', { bookId: copies[0].id });
    else if (wish) navigation.navigate('EditWish', { wishId: wish.id });
    else if (volume) navigation.navigate('NamePage', { field: 'series', name: volume.name });
  }

  const marks = finds.map((find) => ({
    ...VERDICT_LOOKS[find.verdict.kind],
    outline: find.outline,
    isQuiet: ownsTheWork(find.verdict),
    label: `${find.work.title}: ${t(`verdict:headline.${find.verdict.kind}`)}`,
    onPress: () => open(find),
  }));
  return (
    <>
      <Section
        title={t('shop.marked', { count: spines.length, marked: finds.length })}
        action={{ label: t('removePart'), onPress: () => showShelf() }}
      >
        <MarkedPhoto photo={photo} spines={spines} marks={marks} />
        <Text variant="small" tone="muted">
          {t(finds[0] ? 'shop.caveat' : 'shop.none')}
        </Text>
      </Section>
      <Button variant="tinted" icon={Camera} label={t('shop.next')} onPress={onNext} />
      <View>
        {wantedFirst.map((find, index) => (
          <ResultRow
            key={index}
            testID="shop-find"
            book={
              find.verdict.copies[0] ?? {
                authors: [],
                ...find.work,
                coverUrl: find.verdict.wish?.coverUrl ?? null,
              }
            }
            onPress={() => open(find)}
            trailing={null}
          >
            <Cluster>
              <VerdictPill kind={find.verdict.kind} />
            </Cluster>
          </ResultRow>
        ))}
      </View>
    </>
  );
}
