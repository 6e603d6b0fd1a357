import { latestPassages, ownPassage, type OwnPassage } from '@rafta/logic/librarian';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/SearchField';
import { Text } from '@/components/text/Text';
import { useLibrary } from '@/state/records';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';
import { PassageRow } from './PassageRow';

const WRITINGS = { limit: 20, entities: ['note', 'quote'] } as const;

/** Finds one note or quote. Until something is typed it lists the latest. */
export function PassageSearch({ onPick }: { onPick: (passage: OwnPassage) => void }): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const library = useLibrary('book', 'note', 'quote');
  const [query, setQuery] = useState('');
  const { hits, complete } = useLibrarySearch(query, WRITINGS);
  const latest = useMemo(() => latestPassages(library, WRITINGS.limit), [library]);
  const found = query.trim()
    ? hits.flatMap(({ entity, id }) => (entity !== 'book' && ownPassage(library, entity, id)) || [])
    : latest;
  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      {found.map((passage) => (
        <PassageRow key={passage.id} passage={passage} onPress={() => onPick(passage)} />
      ))}
      {found.length === 0 && complete && <Text tone="muted">{t('noneFound')}</Text>}
    </>
  );
}
