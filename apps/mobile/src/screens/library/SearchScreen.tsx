import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/forms/SearchField';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { SearchResults } from '@/features/library/search/SearchResults';
import type { ScreenProps } from '@/lib/navigation';
import { ShowInRoomButton } from '@/features/room/ShowInRoom';

export function SearchScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('book');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <Screen
      scroll={false}
      header={
        <TopBar onBack={navigation.goBack}>
          <Text role="heading" aria-level={1} style={styles.spokenOnly}>
            {t('search')}
          </Text>
          <SearchField autoFocus label={t('search')} value={typed} onChangeText={setTyped} />
        </TopBar>
      }
    >
      <SearchResults query={query} ShelvedAction={ShowInRoomButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
