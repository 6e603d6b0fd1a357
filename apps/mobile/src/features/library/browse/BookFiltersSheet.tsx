import { countValues, FACETS, filterBooks, isGone, type Facet } from '@rafta/logic/books';
import { matchTexts } from '@rafta/logic/search';
import { sortByText } from '@rafta/logic/text';
import { compact, mapValues, uniq } from 'es-toolkit';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipRow';
import { Switch } from '@/components/controls/Switch';
import { SearchField } from '@/components/forms/SearchField';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { useLibrary } from '@/state/records';
import type { FilterProps } from './ActiveFilters';
import { useFacetNames } from './useFacetNames';

const INITIAL_CHIPS = 8;

interface FiltersProps extends FilterProps {
  /** All unless given. */
  facets?: readonly Facet[];
}

interface Props extends FiltersProps, Pick<SheetProps, 'visible' | 'onClose'> {
  /** How many books the filters leave. */
  count: number;
}

export function BookFiltersSheet({ count, visible, onClose, ...filters }: Props): ReactElement {
  const { t } = useTranslation('browse');
  // Each key is kept, so that this also clears a route's parameters.
  const clear = (): void => filters.onChange(mapValues(filters.filter, () => undefined));
  const footer = (
    <>
      <Button label={t('filter.show', { count })} onPress={onClose} />
      <Button variant="bare" label={t('filter.clear')} onPress={clear} />
    </>
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={t('filter.heading')} footer={footer}>
      <Filters {...filters} />
    </Sheet>
  );
}

function Filters({ filter, onChange, facets = FACETS }: FiltersProps): ReactElement {
  const { t } = useTranslation('browse');
  const library = useLibrary();
  const names = useFacetNames();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const counted = useDeferredValue(filter);
  // Each facet offers what the other filters leave, so that no chip leads to an empty list.
  const choices = useMemo(() => {
    const books = library.rows('book');
    const passing = filterBooks(library, books, counted);
    return facets.map((facet) => {
      const others = { ...counted, [facet]: undefined };
      const among = counted[facet] ? filterBooks(library, books, others) : passing;
      // Books that are gone are listed only by their ownership.
      const showsGone = facet === 'ownership' || counted.ownership;
      const counts = countValues(
        library,
        showsGone ? among : among.filter((book) => !isGone(book)),
        facet,
      );
      const values = [...counts]
        .filter(([, count]) => count < books.length)
        .sort((a, b) => b[1] - a[1])
        .map(([value]) => value);
      return { facet, counts, values: uniq(compact([counted[facet], ...values])) };
    });
  }, [counted, facets, library]);
  const found = choices
    .map((choice) =>
      query ? { ...choice, values: matchTexts(choice.values, names[choice.facet], query) } : choice,
    )
    .filter(({ values }) => values.length > 0);
  return (
    <>
      <SearchField label={t('filter.search')} value={typed} onChangeText={setTyped} />
      {!query && (
        <Switch
          label={t('filter.lent')}
          checked={filter.lent ?? false}
          onChange={(lent) => onChange({ ...filter, lent: lent || undefined })}
        />
      )}
      {found.map((choice) => (
        <FacetChips key={choice.facet} filter={filter} onChange={onChange} {...choice} />
      ))}
      {query !== '' && found.length === 0 && (
        <Text tone="muted" align="center">
          {t('filter.noMatch')}
        </Text>
      )}
    </>
  );
}

interface FacetProps extends FilterProps {
  facet: Facet;
  /** The likeliest first. */
  values: string[];
  counts: Map<string, number>;
}

function FacetChips({ facet, values, counts, filter, onChange }: FacetProps): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const nameOf = useFacetNames()[facet];
  const [shown, setShown] = useState(INITIAL_CHIPS);
  return (
    <ChipGroup label={t(`filter.${facet}`)}>
      {sortByText(values.slice(0, shown), nameOf).map((value) => {
        const selected = filter[facet] === value;
        return (
          <Chip
            key={value}
            label={nameOf(value)}
            count={counts.get(value) ?? 0}
            selected={selected}
            onPress={() => onChange({ ...filter, [facet]: selected ? undefined : value })}
          />
        );
      })}
      {values.length > shown && (
        <Chip label={t('common:showMore')} onPress={() => setShown(shown * 3)} />
      )}
    </ChipGroup>
  );
}
