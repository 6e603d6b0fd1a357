import { latestPassages, ownPassage, type OwnPassage } from '@rafta/logic/librarian';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/forms/SearchField';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';
import { useLibrary } from '@/state/records';
import { PassageRow } from './PassageRow';
import type { PassageSelection } from './usePassageSelection';

interface Props extends PassageSelection {
  hasQuestion: boolean;
}

export function PassageChecklist(props: Props): ReactElement {
  const { hasQuestion, ready, listed, ticked, setTicked } = props;
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const [adding, setAdding] = useState(false);
  return (
    <Section title={t('list')}>
      {listed.map((passage) => (
        <PassageRow
          key={passage.id}
          passage={passage}
          checked={ticked.includes(passage)}
          onPress={() => setTicked(passage, !ticked.includes(passage))}
        />
      ))}
      {listed.length === 0 && (
        <Text tone="muted">{t(hasQuestion && ready ? 'noneFit' : 'hint')}</Text>
      )}
      <Button variant="tinted" icon={Plus} label={t('add')} onPress={() => setAdding(true)} />
      <Sheet visible={adding} onClose={() => setAdding(false)} title={t('add')}>
        <PassageSearch
          onPick={(passage) => {
            setTicked(passage, true);
            setAdding(false);
          }}
        />
      </Sheet>
    </Section>
  );
}

const SEARCH_OPTIONS = { limit: 20, entities: ['note', 'quote'] } as const;

/** Finds one note or quote. Until something is typed it lists the latest. */
function PassageSearch({ onPick }: { onPick: (passage: OwnPassage) => void }): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const library = useLibrary();
  const [query, setQuery] = useState('');
  const { hits, complete } = useLibrarySearch(query, SEARCH_OPTIONS);
  const latest = useMemo(() => latestPassages(library, SEARCH_OPTIONS.limit), [library]);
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
