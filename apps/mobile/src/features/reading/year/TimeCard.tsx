import { monthAfter } from '@rafta/logic/dates';
import type { YearSummary } from '@rafta/logic/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { SideBySide } from '@/components/layout/SideBySide';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';
import { Fact, Headline } from './CardFigures';
import { YearCard } from './YearCard';

export function TimeCard(summary: YearSummary): ReactElement | null {
  const { t } = useTranslation(['year', 'reading']);
  const { formatNumber } = useFormat();
  const { year, seconds, daysRead, bestStreak } = summary;
  if (seconds < 60) return null;
  const inHours = seconds >= 2 * 3600;
  const count = Math.floor(seconds / (inHours ? 3600 : 60));
  return (
    <YearCard kind="time" year={year}>
      <Headline value={count} words={t(inHours ? 'hours' : 'minutes', { count })} />
      <Months {...summary} />
      <SideBySide>
        <Fact label={t('daysRead')} value={formatNumber(daysRead)} />
        <Fact label={t('bestStreak')} value={t('reading:days', { count: bestStreak })} />
      </SideBySide>
    </YearCard>
  );
}

function Months({ year, secondsByMonth }: YearSummary): ReactElement {
  const { formatCalendar } = useFormat();
  const { accent, size } = useTheme();
  const styles = useStyles();
  const max = Math.max(...secondsByMonth);
  return (
    <View aria-hidden style={styles.months}>
      {secondsByMonth.map((seconds, month) => (
        <View key={month} style={styles.month}>
          <View
            style={[
              styles.bar,
              { height: (size.ring * seconds) / max },
              seconds === max && { backgroundColor: accent.solid },
            ]}
          />
          <Meta
            parts={[formatCalendar(monthAfter(year, month), 'month')[0]]}
            tone="default"
            align="center"
            allowFontScaling={false}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ accent, size, space }) => ({
  months: { flexDirection: 'row', alignItems: 'flex-end', gap: space.inline },
  month: { flex: 1, gap: space.inline },
  bar: { minHeight: size.track, borderRadius: size.track, backgroundColor: accent.line },
}));
