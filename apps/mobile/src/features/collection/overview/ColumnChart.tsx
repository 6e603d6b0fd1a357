import type { Timeline } from '@rafta/logic/collection';
import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, Plot } from '@/components/display/Charts';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';

const BAR_SHARE = 0.66;

export interface ChartColumn {
  /** Written under it. */
  tick: string;
  /** Read aloud. */
  name: string;
  amount: number;
  /** It gathers what lies outside the periods, and is drawn fainter. */
  isRemainder?: boolean;
}

/** A column for each period, after one for all that is older. */
export function columnsOf(
  t: TFunction<'overview'>,
  { points, earlier }: Timeline,
  nameOf: (period: string) => string = String,
): ChartColumn[] {
  const columns = points.map(({ period, amount }) => ({
    tick: period,
    name: nameOf(period),
    amount,
  }));
  const name = t('before', { period: points[0]?.period });
  const older = { tick: t('earlier'), name, amount: earlier, isRemainder: true };
  return earlier > 0 ? [older, ...columns] : columns;
}

/** "9,870", "12.3K" or "1.25M": short enough to stand over a column. */
export function useShortNumber(): (amount: number) => string {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormat();
  return (amount) => {
    if (amount < 10_000) return formatNumber(Math.round(amount) || amount);
    const rough = Number(amount.toPrecision(3));
    return rough < 1e6
      ? t('thousands', { value: formatNumber(rough / 1e3) })
      : t('millions', { value: formatNumber(rough / 1e6) });
  };
}

interface Props {
  columns: readonly ChartColumn[];
  /** An amount in full, as it is read aloud. */
  speak: (amount: number) => string;
}

export function ColumnChart({ columns, speak }: Props): ReactElement {
  const { accent, colors, radius, size, space } = useTheme();
  const styles = useStyles();
  const shortNumber = useShortNumber();
  const spoken = columns.map(({ name, amount }) => `${name}: ${speak(amount)}`).join(', ');
  const max = Math.max(1, ...columns.map(({ amount }) => amount));
  return (
    <Plot label={spoken}>
      {(width, height) => {
        const slot = width / columns.length;
        const barWidth = Math.min(size.touch, slot * BAR_SHARE);
        const gap = slot - barWidth;
        const barsHeight = height - space.xl - space.xxl;
        const heightOf = (amount: number): number =>
          amount > 0 ? Math.max(size.track, (amount / max) * barsHeight) : 0;
        return (
          <>
            {/* A margin, since in a browser the library applies its `initialSpacing` twice. */}
            <View style={[styles.bars, { marginLeft: gap / 2 }]}>
              <BarChart
                disableScroll
                disablePress
                hideRules
                hideYAxisText
                data={columns.map(({ amount, isRemainder }) => ({
                  value: heightOf(amount),
                  frontColor: isRemainder ? accent.line : accent.solid,
                }))}
                width={width - gap}
                height={barsHeight}
                maxValue={barsHeight}
                barWidth={barWidth}
                spacing={gap}
                initialSpacing={0}
                endSpacing={0}
                barBorderTopLeftRadius={radius.xs}
                barBorderTopRightRadius={radius.xs}
                yAxisLabelWidth={0}
                yAxisExtraHeight={0}
                yAxisThickness={0}
                xAxisColor={colors.border}
              />
            </View>
            {columns.map(({ tick, amount }, index) => {
              const across = { left: index * slot - space.xxs, width: slot + space.xs };
              const above = { bottom: space.xxl + space.xs + heightOf(amount) };
              const below = { top: height - space.xxl + space.inline };
              return (
                <Fragment key={tick}>
                  {amount > 0 && (
                    <Text
                      variant="tab"
                      allowFontScaling={false}
                      style={[styles.label, across, above]}
                    >
                      {shortNumber(amount)}
                    </Text>
                  )}
                  <Text
                    variant="tab"
                    tone="muted"
                    allowFontScaling={false}
                    style={[styles.label, across, below]}
                  >
                    {tick}
                  </Text>
                </Fragment>
              );
            })}
          </>
        );
      }}
    </Plot>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bars: { marginTop: space.xl },
  label: { position: 'absolute', textAlign: 'center' },
}));
