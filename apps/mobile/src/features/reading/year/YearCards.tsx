import { isYearOpen, yearSummary } from '@rafta/logic/reading';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useNavigation } from '@/lib/navigation';
import { useLibrary, useLoaded } from '@/state/records';
import { useToday } from '@/state/today';
import { makeStyles, useTheme } from '@/theme';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { BooksCard } from './BooksCard';
import { QuoteCard } from './QuoteCard';
import { RankingCard } from './RankingCard';
import { ShelfCard } from './ShelfCard';
import { TimeCard } from './TimeCard';
import { GoalCard } from './YearGoal';

export function YearCards({ year }: { year: string }): ReactElement {
  const { t } = useTranslation('year');
  const { radius, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const feelingName = useFeelingName();
  const library = useLibrary();
  const today = useToday();
  const summary = useMemo(() => yearSummary(library, year, today.zone), [library, year, today]);
  if (!useLoaded()) return <Skeleton height={size.form} radius={radius.sheet} />;

  const isOpen = isYearOpen(year, today);
  if (!isOpen || (summary.books.length + summary.pages === 0 && summary.seconds < 60)) {
    return (
      <EmptyState
        icon={PartyPopper}
        title={t(isOpen ? 'emptyTitle' : 'closedTitle', { year })}
        message={t(isOpen ? 'emptyMessage' : 'closedMessage')}
        action={{
          label: t('toReading'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Reading' }),
        }}
      />
    );
  }
  const feelings = summary.feelings.map(({ name, count }) => ({ name: feelingName(name), count }));
  return (
    <View style={styles.cards}>
      <BooksCard {...summary} />
      <GoalCard year={year} />
      <TimeCard {...summary} />
      <RankingCard kind="authors" year={year} tallies={summary.authors} />
      <RankingCard kind="feelings" year={year} tallies={feelings} />
      <QuoteCard {...summary} />
      <ShelfCard {...summary} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.lg },
}));
