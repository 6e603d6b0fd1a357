import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as Gifted from 'react-native-gifted-charts';
import { inert } from '@/device/platformViews';
import { useTheme } from '@/theme';
import { Notice } from '../feedback/Notice';
import { Measured } from '../layout/Measured';

const loadCharts = (): Promise<typeof Gifted> => import('react-native-gifted-charts');
const Bars = lazy(async () => ({ default: (await loadCharts()).BarChart }));
const Lines = lazy(async () => ({ default: (await loadCharts()).LineChart }));
const Pie = lazy(async () => ({ default: (await loadCharts()).PieChart }));

/**
 * The chart library is large, and the app's start should not wait for it. If a browser loses its
 * connection before fetching it, the figures around the chart still stand.
 */
function LazyChart({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <ErrorBoundary
      fallback={<Notice tone="warning" title={t('loadFailed')} message={t('reopen')} />}
    >
      <Suspense>
        {/* The library lays a button under its bars, even with presses turned off. */}
        <View {...inert}>{children}</View>
      </Suspense>
    </ErrorBoundary>
  );
}

export function BarChart(props: Gifted.BarChartPropsType): ReactElement {
  return (
    <LazyChart>
      <Bars allowFontScaling={false} {...props} />
    </LazyChart>
  );
}

export function LineChart(props: Gifted.LineChartPropsType): ReactElement {
  return (
    <LazyChart>
      <Lines allowFontScaling={false} {...props} />
    </LazyChart>
  );
}

export function PieChart(props: Gifted.PieChartPropsType): ReactElement {
  return (
    <LazyChart>
      <Pie {...props} />
    </LazyChart>
  );
}

interface PlotProps {
  /** All that the chart shows, as a screen reader says it. */
  label: string;
  children: (width: number, height: number) => ReactNode;
}

/** Room for a chart across its parent. */
export function Plot({ label, children }: PlotProps): ReactElement {
  const { size } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: size.chart, pointerEvents: 'none' }}
    >
      <Measured>{children}</Measured>
    </View>
  );
}
