import { facetsIn, type BookFilter, type Facet } from '@rafta/logic/books';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useFacetNames } from './useFacetNames';

export interface FilterProps {
  filter: BookFilter;
  onChange: (filter: BookFilter) => void;
}

interface Props extends FilterProps {
  /** A facet that the screen already shows. */
  except?: Facet;
  /** Further chips, at the end. */
  children?: ReactNode;
}

/** Filters are remembered, so they stay in sight: a book must never just seem to be missing. */
export function ActiveFilters({ filter, onChange, except, children }: Props): ReactElement | null {
  const { t } = useTranslation('browse');
  const names = useFacetNames();
  const active = facetsIn(filter)
    .filter((facet) => facet !== except)
    .map((facet): [keyof BookFilter, string] => [facet, names[facet](filter[facet] ?? '')]);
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
          onPress={() => onChange({ ...filter, [key]: undefined })}
        />
      ))}
      {children}
    </ChipRow>
  );
}
