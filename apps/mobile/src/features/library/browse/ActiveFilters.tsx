import type { BookFilter } from '@rafta/logic/books';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useBookView } from './bookView';
import { FACETS, useFacetNames } from './useFacets';

/** Filters are remembered, so they stay in sight: a book must never just seem to be missing. */
export function ActiveFilters(): ReactElement | null {
  const { t } = useTranslation('browse');
  const [{ filter }, change] = useBookView();
  const names = useFacetNames();
  const active = FACETS.flatMap((facet): [keyof BookFilter, string][] =>
    filter[facet] ? [[facet, names[facet](filter[facet])]] : [],
  );
  if (filter.lent) active.push(['lent', t('filter.lent')]);
  if (active.length === 0) return null;
  return (
    <ChipRow label={t('filter.heading')}>
      {active.map(([key, name]) => (
        <Chip
          key={key}
          icon={X}
          label={name}
          aria-label={t('filter.remove', { name })}
          onPress={() => change({ filter: { ...filter, [key]: undefined } })}
        />
      ))}
    </ChipRow>
  );
}
