import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useNavigation } from '../../../routes';

/** Takes the place of a room, bookcase or shelf that has been deleted, perhaps on another device. */
export function MissingFurniture(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const toLibrary = (): void => navigation.popTo('Tabs', { screen: 'Library' });
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('empty.goneTitle')}
        message={t('empty.gone')}
        action={{ label: t('empty.toLibrary'), onPress: toLibrary }}
      />
    </Screen>
  );
}
