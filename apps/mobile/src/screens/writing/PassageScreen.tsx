import type { PassageKind } from '@rafta/logic/writing';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/feedback/Skeleton';
import { TopBar } from '@/components/layout/TopBar';
import { PassageView } from '@/features/writing/PassageView';
import type { ScreenProps } from '@/lib/navigation';
import { useLoaded, useRow } from '@/state/records';
import { useTheme } from '@/theme';

interface Params {
  entity: PassageKind;
  id: string;
}

export function PassageScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { t } = useTranslation('writing');
  const { size } = useTheme();
  const { entity, id } = route.params;
  const passage = useRow(entity, id);
  const book = useRow('book', passage?.bookId);
  const loaded = useLoaded();

  if (passage && book) return <PassageView entity={entity} passage={passage} book={book} />;
  return (
    <Screen header={<TopBar title={t(`${entity}.one`)} onBack={navigation.goBack} />}>
      {loaded ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t(`${entity}.missing`)}
          message={t('missingMessage')}
          action={{
            label: t(`${entity}.all`),
            onPress: () => navigation.popTo('Quotes', { entity }),
          }}
        />
      ) : (
        <Skeleton height={size.textArea} />
      )}
    </Screen>
  );
}
