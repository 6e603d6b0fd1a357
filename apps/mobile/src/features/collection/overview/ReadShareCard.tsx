import type { Breakdown } from '@rafta/logic/collection';
import { TIGHT_TEXT_SCALE, translucent } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from '@/components/display/Charts';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { ChartCard, type LeadsToBooks } from './ChartCard';
import { ShareRow, useShareText } from './ShareRow';

const STATUS_ORDER = ['finished', 'reading', 'paused', 'want'] as const;

interface Props extends Breakdown, LeadsToBooks {
  total: number;
}

export function ReadShareCard({
  shares,
  unknown: reference,
  total,
  onShowBooks,
}: Props): ReactElement {
  const { t } = useTranslation(['overview', 'book']);
  const { colors, opacity, size, space, tones } = useTheme();
  const styles = useStyles();
  const countOf = (status: string): number =>
    shares.find(({ value }) => value === status)?.count ?? 0;
  const statuses = STATUS_ORDER.filter(countOf);
  const percent = useShareText()(countOf('finished'), total);
  const slices = [
    ...statuses.map((status) => ({ value: countOf(status), color: tones[status].solid })),
    { value: reference, color: translucent(colors.textMuted, opacity.disabled) },
  ];
  return (
    <ChartCard title={t('status.title')}>
      <View style={styles.sides}>
        <View
          accessible
          role="img"
          aria-label={t('status.spoken', { percent })}
          style={styles.ring}
        >
          <PieChart
            donut
            data={slices.filter(({ value }) => value > 0)}
            radius={size.donut / 2}
            innerRadius={size.donut / 2 - space.control}
            innerCircleColor={colors.card}
          />
          <View style={[StyleSheet.absoluteFill, styles.middle]}>
            <Text variant="title" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {percent}
            </Text>
            <Meta parts={t('status.read')} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} />
          </View>
        </View>
        <View style={styles.legend}>
          {statuses.map((status) => (
            <ShareRow
              key={status}
              name={t(`book:status.${status}`)}
              count={countOf(status)}
              total={total}
              color={tones[status].solid}
              onPress={() => onShowBooks({ status })}
            />
          ))}
          {reference > 0 && <ShareRow name={t('book:reference')} count={reference} total={total} />}
        </View>
      </View>
    </ChartCard>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  sides: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  ring: { width: size.donut, height: size.donut, pointerEvents: 'none' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  legend: { flex: 1 },
}));
