import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { BooksSkeleton } from '../features/books/BooksSkeleton';
import { WishEditor } from '../features/wishes/WishEditor';
import type { ScreenProps } from '../routes';
import { useLoaded, useRow } from '../state/records';

export function EditWishScreen({ navigation, route }: ScreenProps<'EditWish'>): ReactElement {
  const { t } = useTranslation('wishes');
  const loaded = useLoaded('wishItem');
  const wish = useRow('wishItem', route.params.wishId);
  if (wish) return <WishEditor wish={wish} />;
  return (
    <Screen header={<TopBar onClose={navigation.goBack} />}>
      {loaded ? <EmptyState icon={HeartOff} tone="neutral" title={t('gone')} /> : <BooksSkeleton />}
    </Screen>
  );
}
