import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { Switch } from '@/components/controls/Switch';
import { ChipGroup } from '@/components/controls/ChipRow';
import { useBookView } from './bookView';
import { FACETS, useFacetNames, useFacetValues, type Facet } from './useFacets';

const INITIAL_CHIPS = 30;

interface Props extends Pick<SheetProps, 'visible' | 'onClose'> {
  /** How many books the filters leave. */
  count: number;
}

export function BookFiltersSheet({ count, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('browse');
  const [, change] = useBookView();
  const footer = (
    <>
      <Button label={t('filter.show', { count })} onPress={sheet.onClose} />
      <Button variant="bare" label={t('filter.clear')} onPress={() => change({ filter: {} })} />
    </>
  );
  return (
    <Sheet {...sheet} title={t('filter.heading')} footer={footer}>
      <Filters />
    </Sheet>
  );
}

function Filters(): ReactElement {
  const { t } = useTranslation('browse');
  const [{ filter }, change] = useBookView();
  const values = useFacetValues();
  return (
    <>
      <Switch
        label={t('filter.lent')}
        checked={filter.lent ?? false}
        onChange={(lent) => change({ filter: { ...filter, lent } })}
      />
      {FACETS.map(
        (facet) =>
          values[facet].length > 0 && (
            <FacetChips key={facet} facet={facet} values={values[facet]} />
          ),
      )}
    </>
  );
}

function FacetChips({ facet, values }: { facet: Facet; values: string[] }): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const [{ filter }, change] = useBookView();
  const nameOf = useFacetNames()[facet];
  const [shown, setShown] = useState(INITIAL_CHIPS);
  return (
    <ChipGroup label={t(`filter.${facet}`)}>
      {values.slice(0, shown).map((value) => {
        const selected = filter[facet] === value;
        const toggled = { ...filter, [facet]: selected ? undefined : value };
        return (
          <Chip
            key={value}
            label={nameOf(value)}
            selected={selected}
            onPress={() => change({ filter: toggled })}
          />
        );
      })}
      {values.length > shown && (
        <Chip label={t('common:showMore')} onPress={() => setShown(shown * 2)} />
      )}
    </ChipGroup>
  );
}
