import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, Plot } from '@/components/display/Charts';
import { Meta } from '@/components/text/Meta';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';

interface TimeBar {
  name: string;
  /** Written under the bar. Crowded charts leave most out. */
  tick?: string;
  seconds: number;
  isCurrent: boolean;
}

const BAR_SHARE = 0.62;

/** The top of the scale, in seconds, chosen so that its half is a round figure too. */
function axisMaxOf(bars: readonly TimeBar[]): number {
  const max = Math.max(1, ...bars.map(({ seconds }) => seconds));
  const step = max > 3600 ? 7200 : 1200;
  return Math.ceil(max / step) * step;
}

function BarPlot({
  bars,
  width,
  height,
}: {
  bars: readonly TimeBar[];
  width: number;
  height: number;
}): ReactElement {
  const { formatRoughTime } = useFormat();
  const { accent, colors, radius, size, space } = useTheme();
  const styles = useStyles();
  const plotWidth = width - size.touch;
  const slot = plotWidth / bars.length;
  const barWidth = Math.min(size.tileSmall, slot * BAR_SHARE);
  const top = axisMaxOf(bars);
  const isPast = !bars.some(({ isCurrent }) => isCurrent);
  return (
    <View style={{ width, height }}>
      <BarChart
        disableScroll
        disablePress
        data={bars.map(({ seconds, isCurrent }) => ({
          value: seconds,
          frontColor: isCurrent || isPast ? accent.solid : accent.line,
        }))}
        width={plotWidth}
        height={height - space.xxxl}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={(slot - barWidth) / 2}
        endSpacing={0}
        barBorderTopLeftRadius={radius.xs}
        barBorderTopRightRadius={radius.xs}
        maxValue={top}
        noOfSections={2}
        yAxisLabelTexts={[' ', formatRoughTime(top / 2), formatRoughTime(top)]}
        yAxisLabelWidth={size.touch}
        yAxisTextStyle={styles.scale}
        yAxisThickness={0}
        xAxisColor={colors.border}
        rulesColor={colors.border}
      />
      {bars.map(({ tick, isCurrent }, index) => (
        <Meta
          key={index}
          parts={[tick]}
          align="center"
          tone={isCurrent ? 'accent' : 'muted'}
          allowFontScaling={false}
          style={[styles.tick, { left: size.touch + (index + 0.5) * slot }]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, type }) => ({
  scale: { ...type.tab, width: size.touch, color: colors.textMuted },
  tick: { position: 'absolute', bottom: 0, width: size.row, marginLeft: -size.row / 2 },
}));

export const TimeBars = memo(function TimeBars({
  bars,
}: {
  bars: readonly TimeBar[];
}): ReactElement {
  const { formatTimeSpent } = useFormat();
  useLanguage();
  const spoken = bars.map(({ name, seconds }) => `${name}: ${formatTimeSpent(seconds)}`).join(', ');
  return (
    <Plot label={spoken}>
      {(width, height) => <BarPlot bars={bars} width={width} height={height} />}
    </Plot>
  );
}, isEqual);
