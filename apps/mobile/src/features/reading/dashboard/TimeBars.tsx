import { lazy, Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Measured } from '../../../components/Measured';
import { formatTimeSpent } from '../../../i18n/format';
import { useTheme } from '../../../theme';
import type { TimeBar } from './BarPlot';

// The chart library is large, and the app's start should not wait for it. If a browser
// loses its connection before fetching it, the figures still stand.
const BarPlot = lazy(() => import('./BarPlot'));

export function TimeBars({ bars }: { bars: readonly TimeBar[] }): ReactElement {
  const { size } = useTheme();
  const spoken = bars.map(({ name, seconds }) => `${name}: ${formatTimeSpent(seconds)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={{ height: size.coverStrip, pointerEvents: 'none' }}
    >
      <Measured>
        {(width, height) => (
          <ErrorBoundary fallback={null}>
            <Suspense>
              <BarPlot bars={bars} width={width} height={height} />
            </Suspense>
          </ErrorBoundary>
        )}
      </Measured>
    </View>
  );
}
