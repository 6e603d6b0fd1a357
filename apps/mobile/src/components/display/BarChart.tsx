import { lazy, Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BarChartPropsType } from 'react-native-gifted-charts';
import { inert } from '@/device/platformViews';
import { Notice } from '../feedback/Notice';

const Chart = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).BarChart,
}));

/**
 * The chart library is large, and the app's start should not wait for it. If a browser loses its
 * connection before fetching it, the figures around the chart still stand.
 */
export function BarChart(props: BarChartPropsType): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <ErrorBoundary
      fallback={<Notice tone="warning" title={t('loadFailed')} message={t('reopen')} />}
    >
      <Suspense>
        {/* The library lays a button under its bars, even with presses turned off. */}
        <View {...inert}>
          <Chart allowFontScaling={false} {...props} />
        </View>
      </Suspense>
    </ErrorBoundary>
  );
}
