import { latestDeletedFirst, trashItems } from '@rafta/logic/trash';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Gutters } from '@/components/layout/Gutters';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { TrashActions } from '@/features/trash/TrashActions';
import { TrashList } from '@/features/trash/TrashList';
import type { ScreenProps } from '@/lib/navigation';
import { useLibrary, useLoaded } from '@/state/records';

export function TrashScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('trash');
  const loaded = useLoaded();
  const library = useLibrary();
  const items = useMemo(() => latestDeletedFirst(trashItems(library)), [library]);
  const hasItems = loaded && items.length > 0;
  const isEmpty = loaded && !hasItems;
  return (
    <Screen
      scroll={isEmpty}
      header={
        <TopBar
          title={t('title')}
          meta={hasItems ? t('count', { count: items.length }) : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={hasItems && <TrashActions items={items} />}
    >
      {hasItems && <TrashList items={items} />}
      {isEmpty && (
        <EmptyState
          icon={Trash}
          tone="neutral"
          title={t('emptyTitle')}
          message={t('explanation')}
        />
      )}
      {!loaded && (
        <Gutters>
          <BooksSkeleton />
        </Gutters>
      )}
    </Screen>
  );
}
