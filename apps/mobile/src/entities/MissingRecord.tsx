import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';

type Props = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;

/** Takes the place of a screen whose subject has been deleted, perhaps on another device. */
export function MissingRecord(words: Props): ReactElement {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const toLibrary = (): void => navigation.popTo('Tabs', { screen: 'Library' });
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <EmptyState
        {...words}
        headingLevel={1}
        tone="neutral"
        action={{ label: t('toLibrary'), onPress: toLibrary }}
      />
    </Screen>
  );
}
