import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Measured } from '@/components/layout/Measured';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme';
import { BarPlot, type TimeBar } from './BarPlot';

export const TimeBars = memo(function TimeBars({
  bars,
}: {
  bars: readonly TimeBar[];
}): ReactElement {
  const { formatTimeSpent } = useFormat();
  const { size } = useTheme();
  useLanguage();
  const spoken = bars.map(({ name, seconds }) => `${name}: ${formatTimeSpent(seconds)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={{ height: size.coverStrip, pointerEvents: 'none' }}
    >
      <Measured>
        {(width, height) => <BarPlot bars={bars} width={width} height={height} />}
      </Measured>
    </View>
  );
}, isEqual);
