import type { Tally } from '@rafta/logic/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { ProgressBar } from '@/components/display/Progress';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';
import { YearCard } from './YearCard';

interface Props {
  kind: 'authors' | 'feelings';
  year: string;
  tallies: readonly Tally[];
}

export function RankingCard({ tallies, ...card }: Props): ReactElement | null {
  const { t } = useTranslation('year');
  const styles = useStyles();
  const [leader] = tallies;
  if (!leader) return null;
  return (
    <YearCard {...card}>
      {tallies.map(({ name, count }, place) => (
        <View key={place} style={styles.place}>
          <View style={styles.words}>
            <Text
              variant={place === 0 ? 'header' : 'heading'}
              tone={place === 0 ? 'accent' : 'default'}
              numberOfLines={3}
              style={styles.name}
            >
              {name}
            </Text>
            <Meta parts={t('bookCount', { count })} tone="default" />
          </View>
          <ProgressBar value={count / leader.count} label={name} />
        </View>
      ))}
    </YearCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  place: { gap: space.sm },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  name: { flex: 1 },
}));
