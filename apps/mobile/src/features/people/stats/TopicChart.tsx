import { ACCENT_NAMES, accentTone } from '@rafta/tokens';
import type { Ranked } from '@rafta/types/endpoints/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '@/components/display/Charts';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { useBookNames } from '@/entities/book/useBookNames';

export function TopicChart({ topics }: { topics: Ranked[] }): ReactElement {
  const { t } = useTranslation('community');
  const { colors, radius, scheme, size, space } = useTheme();
  const styles = useStyles();
  const { topicName } = useBookNames();
  const [width, setWidth] = useState(0);
  const bars = ACCENT_NAMES.flatMap((accent, rank) => {
    const topic = topics[rank];
    return topic ? { ...topic, color: accentTone(accent, scheme).solid } : [];
  });

  return (
    <Card style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={t('stats.topics')}
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={bars.map(({ readers, color }) => ({ value: readers, frontColor: color }))}
            maxValue={bars[0]?.readers}
            width={width}
            height={size.heroOverlap}
            barWidth={(width - space.sm) / ACCENT_NAMES.length - space.md}
            spacing={space.md}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={radius.xs}
            barBorderTopRightRadius={radius.xs}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      {bars.map(({ name, readers, color }) => (
        <View key={name} accessible style={styles.topic}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text numberOfLines={1} style={styles.name}>
            {topicName(name)}
          </Text>
          <Meta parts={t('readers', { count: readers })} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  chart: { gap: space.sm },
  plot: { height: size.heroOverlap + space.xl, overflow: 'hidden', pointerEvents: 'none' },
  topic: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: size.dot, height: size.dot, borderRadius: radius.round },
  name: { flex: 1 },
}));
