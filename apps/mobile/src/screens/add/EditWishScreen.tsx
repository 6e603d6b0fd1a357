import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { WishEditor } from '@/features/add/wishes/WishEditor';
import type { ScreenProps } from '@/lib/navigation';
import { useLoaded, useRow } from '@/state/records';

interface Params {
  wishId: string;
}

export function EditWishScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { t } = useTranslation('wishes');
  const loaded = useLoaded();
  const wish = useRow('wishItem', route.params.wishId);
  if (wish) return <WishEditor wish={wish} />;
  return (
    <Screen header={<TopBar onClose={navigation.goBack} />}>
      {loaded ? <EmptyState icon={HeartOff} tone="neutral" title={t('gone')} /> : <BooksSkeleton />}
    </Screen>
  );
}
