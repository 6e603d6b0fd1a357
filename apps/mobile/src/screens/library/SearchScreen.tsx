import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/forms/SearchField';
import { Text } from '@/components/text/Text';
import { SelectingTopBar } from '@/entities/selection/SelectingTopBar';
import { useSelection } from '@/entities/selection/useSelection';
import { SearchResults } from '@/features/library/search/SearchResults';
import { ShowInRoomButton } from '@/features/room/ShowInRoom';
import { SelectionBar } from './SelectionBar';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('book');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const selection = useSelection();
  const field = (
    <>
      <Text role="heading" aria-level={1} style={styles.spokenOnly}>
        {t('search')}
      </Text>
      <SearchField
        autoFocus={typed === ''}
        label={t('search')}
        value={typed}
        onChangeText={setTyped}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      header={<SelectingTopBar field={field} selection={selection} hasBooks={query !== ''} />}
      footer={selection.ids && <SelectionBar selection={selection} />}
    >
      <SearchResults query={query} selection={selection} ShelvedAction={ShowInRoomButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
