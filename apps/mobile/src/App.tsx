import '@/startup/strings';
import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, Suspense, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queries';
import { TapShield } from '@/components/controls/TapShield';
import { Toasts } from '@/components/feedback/Toasts';
import { onForeground } from '@/device/foreground';
import { GestureRoot } from '@/device/GestureRoot';
import { onReconnect } from '@/device/network';
import { services, type Services } from '@/device/services';
import { hideSplash } from '@/device/splash';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import { AppThemeProvider } from '@/features/account/settings/AppThemeProvider';
import { AppNavigator } from '@/navigation/AppNavigator';
import { holdLinksUntilSignIn } from '@/navigation/PendingLink';
import { CrashScreen } from '@/screens/shell/CrashScreen';
import { OpenFailedScreen } from '@/screens/shell/OpenFailedScreen';
import { useSession } from '@/state/session';
import { useSettings } from '@/state/settings';
import { catchUpSession, resumeSession } from '@/state/signIn';
import { syncSoon } from '@/state/syncStatus';

const AccountDeletedScreen = lazy(async () => ({
  default: (await import('@/screens/account/AccountDeletedScreen')).AccountDeletedScreen,
}));

function App(): ReactElement {
  const phase = useSession((session) => session.phase);
  const [crashed, setCrashed] = useState(false);
  const started = phase !== 'starting';
  useEffect(() => {
    if (!started) return;
    void hideSplash();
    // Counted from now, the wait before the first sync leaves the first screen time to fill.
    syncSoon();
  }, [started]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setCrashed(true)}>
              {phase === 'failed' && <OpenFailedScreen />}
              <Suspense>{phase === 'deleted' && <AccountDeletedScreen />}</Suspense>
              {(phase === 'ready' || phase === 'signedOut') && (
                <AppNavigator ignoreLaunchLink={crashed} />
              )}
              <DiscardSheet />
              <Toasts />
              <TapShield />
            </ErrorBoundary>
          </AppThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

function catchUp(): void {
  void catchUpSession();
  void queryClient.refetchQueries({ type: 'active', stale: true });
}

/** Starts reading the device's storage at once, and gives the root component. */
export function createApp(given: Services): ComponentType {
  Object.assign(services, given);
  void useSettings.loaded.then(resumeSession).then(holdLinksUntilSignIn);
  onForeground(catchUp);
  onReconnect(catchUp);
  return App;
}
