import { QueryClientProvider } from '@tanstack/react-query';
import {
  lazy,
  Suspense,
  useDeferredValue,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queries';
import { TapShield } from '@/components/controls/TapShield';
import { Toasts } from '@/components/feedback/Toasts';
import { GestureRoot } from '@/device/GestureRoot';
import { hideSplash } from '@/device/splash';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import { AppThemeProvider } from '@/features/account/settings/AppThemeProvider';
import { AppNavigator } from '@/navigation/AppNavigator';
import { holdLinksUntilSignIn } from '@/navigation/PendingLink';
import { CrashScreen } from '@/screens/shell/CrashScreen';
import { OpenFailedScreen } from '@/screens/shell/OpenFailedScreen';
import { markDrawn } from '@/state/deviceLibrary';
import { useSession } from '@/state/session';
import { catchUpSession } from '@/state/signIn';
import { syncSoon } from '@/state/syncStatus';

const AccountDeletedScreen = lazy(async () => ({
  default: (await import('@/screens/account/AccountDeletedScreen')).AccountDeletedScreen,
}));

function App(): ReactElement {
  const current = useSession((session) => session.phase);
  // Deferred, the first screen is drawn in slices. Any later change, such as signing out, shows at once.
  const phase = useDeferredValue(current !== 'starting') ? current : 'starting';
  const [crashed, setCrashed] = useState(false);
  const started = phase !== 'starting';
  useEffect(() => {
    if (!started) return;
    void hideSplash();
    markDrawn();
    // Counted from now, the wait before the first sync leaves the first screen time to fill.
    syncSoon();
    void catchUpSession();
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

/** Gives the root component. `started` is what `start` gave. */
export function createApp(started: Promise<void>): ComponentType {
  void started.then(holdLinksUntilSignIn);
  return App;
}
