import { decadeName } from '@rafta/logic/books';
import type { Overview } from '@rafta/logic/collection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { PagedChipRow } from '@/components/controls/PagedChipRow';
import { makeStyles } from '@/theme';
import { ChartCard, type LeadsToBooks } from './ChartCard';
import { ColumnChart, columnsOf } from './ColumnChart';

type Props = Overview['decade'] & LeadsToBooks;

export function DecadesCard({ shares, unknown, onShowBooks, ...timeline }: Props): ReactElement {
  const { t } = useTranslation('overview');
  const styles = useStyles();
  const title = t('decade.title');
  if (shares.length === 0) return <ChartCard title={title} note={t('decade.none')} />;
  return (
    <ChartCard title={title} note={unknown > 0 && t('decade.unknown', { count: unknown })}>
      <ColumnChart
        columns={columnsOf(t, timeline, decadeName)}
        speak={(count) => t('books', { count })}
      />
      {/* The columns are too narrow for a thumb, and the oldest decades share one. */}
      <View style={styles.chips}>
        <PagedChipRow label={title}>
          {shares.map(({ value, count }) => (
            <Chip
              key={value}
              label={decadeName(value)}
              aria-label={`${decadeName(value)}: ${t('books', { count })}`}
              onPress={() => onShowBooks({ decade: value })}
            />
          ))}
        </PagedChipRow>
      </View>
    </ChartCard>
  );
}

const useStyles = makeStyles(({ space }) => ({ chips: { marginHorizontal: -space.lg } }));
