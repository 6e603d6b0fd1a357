import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useNavigation } from '../../routes';

export function MissingBook(): ReactElement {
  const { t } = useTranslation('bookDetail');
  const navigation = useNavigation();
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <EmptyState
        icon={BookX}
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('missing.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
        }}
      />
    </Screen>
  );
}
