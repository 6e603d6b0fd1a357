import { AppState, type AppStateStatus } from 'react-native';

function onAppState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

/** Calls back whenever the reader returns to the app. Returns an unsubscribe function. */
export const onForeground = (listener: () => void): (() => void) => onAppState('active', listener);

export const onBackground = (listener: () => void): (() => void) =>
  onAppState('background', listener);

/** True also when the system starts the app unseen, as for a notification's button. */
export const isInBackground = (): boolean => AppState.currentState === 'background';
