import type { Overview, Timeline } from '@rafta/logic/collection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart, Plot } from '@/components/display/Charts';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';
import { ChartCard, Headline } from './ChartCard';

function runningTotals({ points, earlier }: Timeline): Timeline['points'] {
  let total = earlier;
  return points.map(({ period, amount }) => ({ period, amount: (total += amount) }));
}

/** A little above the count, and such that its half is a round number too. */
function axisMaxOf(count: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(count / 4)));
  return Math.ceil(count / step) * step;
}

/** How many of today's books the reader had at the end of each month or year. */
export function GrowthCard({ undated, ...timeline }: Overview['growth']): ReactElement {
  const { t } = useTranslation('overview');
  const { formatNumber, formatPartialDate } = useFormat();
  const { accent, colors, opacity, size, space } = useTheme();
  const styles = useStyles();
  const totals = runningTotals(timeline);
  const { period: latest = '', amount: arrivals = 0 } = timeline.points.at(-1) ?? {};
  const top = axisMaxOf(totals.at(-1)?.amount ?? 1);
  const spoken = totals
    .map(({ period, amount }) => `${formatPartialDate(period)}: ${t('books', { count: amount })}`)
    .join(', ');
  return (
    <ChartCard
      title={t('growth.title')}
      note={undated > 0 && t('growth.undated', { count: undated })}
    >
      <Headline
        figure={`+${formatNumber(arrivals)}`}
        label={t(latest.includes('-') ? 'growth.thisMonth' : 'growth.thisYear')}
      />
      <Plot label={spoken}>
        {(width, height) => (
          <>
            <LineChart
              areaChart
              disableScroll
              hideDataPoints
              data={totals.map(({ amount }) => ({ value: amount }))}
              width={width - size.touch}
              height={height - space.xxxl}
              spacing={(width - size.touch) / (totals.length - 1)}
              initialSpacing={0}
              endSpacing={0}
              color={accent.solid}
              startFillColor={accent.solid}
              endFillColor={accent.solid}
              startOpacity={opacity.disabled}
              endOpacity={0}
              maxValue={top}
              noOfSections={2}
              yAxisLabelTexts={[0, top / 2, top].map(formatNumber)}
              yAxisLabelWidth={size.touch}
              yAxisTextStyle={styles.scale}
              yAxisThickness={0}
              xAxisColor={colors.border}
              rulesColor={colors.border}
            />
            <View style={styles.ticks}>
              {[totals[0]?.period ?? '', latest].map((period) => (
                <Text key={period} variant="tab" tone="muted" allowFontScaling={false}>
                  {formatPartialDate(period)}
                </Text>
              ))}
            </View>
          </>
        )}
      </Plot>
    </ChartCard>
  );
}

const useStyles = makeStyles(({ colors, size, type }) => ({
  scale: { ...type.tab, width: size.touch, color: colors.textMuted },
  ticks: {
    position: 'absolute',
    left: size.touch,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
