import type { Breakdown } from '@rafta/logic/collection';
import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { useBookNames } from '@/entities/book/useBookNames';
import { useTheme } from '@/theme';
import { ChartCard, type LeadsToBooks } from './ChartCard';
import { ShareRow } from './ShareRow';

const INITIAL_ROWS = 5;
const ROWS_PER_TAP = 15;
/** So that a single book does not fill a whole row. */
const MIN_FULL_BAR = 5;

interface Props extends Breakdown, LeadsToBooks {
  facet: 'language' | 'publisher';
  total: number;
}

/** The commonest values of a field, as bars. */
export function RankingCard({ facet, shares, unknown, total, onShowBooks }: Props): ReactElement {
  const { t } = useTranslation('overview');
  const { accent } = useTheme();
  const { languageName } = useBookNames();
  const [limit, setLimit] = useState(INITIAL_ROWS);
  // A last row takes no more room than the button that would hide it.
  const shown = shares.length === limit + 1 ? shares : shares.slice(0, limit);
  const rest = shares.slice(shown.length);
  const booksInRest = t('books', { count: sumBy(rest, ({ count }) => count) });
  const longest = Math.max(shares[0]?.count ?? 0, unknown, MIN_FULL_BAR);
  return (
    <ChartCard title={t(`${facet}.title`)}>
      <View>
        {shown.map(({ value, count }) => (
          <ShareRow
            key={value}
            name={facet === 'language' ? languageName(value) : value}
            count={count}
            total={total}
            length={count / longest}
            color={accent.solid}
            onPress={() => onShowBooks({ [facet]: value })}
          />
        ))}
        {unknown > 0 && (
          <ShareRow name={t('unknown')} count={unknown} total={total} length={unknown / longest} />
        )}
      </View>
      {rest.length > 0 && (
        <Button
          compact
          variant="muted"
          label={`${t(`${facet}.others`, { count: rest.length })} · ${booksInRest}`}
          onPress={() => setLimit(limit + ROWS_PER_TAP)}
        />
      )}
    </ChartCard>
  );
}
