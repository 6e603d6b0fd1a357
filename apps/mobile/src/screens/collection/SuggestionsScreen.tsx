import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SuggestionList } from '@/features/collection/suggestions/SuggestionList';
import type { ScreenProps } from '@/lib/navigation';

export function SuggestionsScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('names');
  return (
    <Screen
      header={<TopBar title={t('suggestions.title')} onBack={navigation.goBack} />}
      scroll={false}
      width="readable"
    >
      <SuggestionList />
    </Screen>
  );
}
