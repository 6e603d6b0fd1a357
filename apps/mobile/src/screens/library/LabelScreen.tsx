import { findLabelled } from '@rafta/logic/moving';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import type { ScreenProps } from '@/lib/navigation';
import { useLibrary } from '@/state/records';

/** Where a label's link leads. It opens the box or shelf, or says why it cannot. */
export function LabelScreen({ route, navigation }: ScreenProps<{ labelId: string }>): ReactElement {
  const { t } = useTranslation('labels');
  const found = findLabelled(useLibrary(), route.params.labelId);
  const isFound = typeof found !== 'string';

  const open = useEffectEvent(() => {
    if (!isFound) return;
    if (found.bookcase.kind === 'shelves') navigation.replace('Shelf', { shelfId: found.shelf.id });
    else navigation.replace('Bookcase', { bookcaseId: found.bookcase.id });
  });
  useEffect(() => open(), [isFound]);
  if (isFound) return <Screen />;

  const action =
    found === 'trashed'
      ? { label: t('openTrash'), onPress: (): void => navigation.navigate('Trash') }
      : { label: t('scan'), onPress: (): void => navigation.popTo('ScanLabel') };
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <EmptyState
        icon={QrCode}
        headingLevel={1}
        tone="neutral"
        title={t(`${found}.title`)}
        message={t(`${found}.message`)}
        action={action}
      />
    </Screen>
  );
}
