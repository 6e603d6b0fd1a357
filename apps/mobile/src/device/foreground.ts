import { AppState } from 'react-native';

/** Calls back whenever the reader returns to the app. Returns an unsubscribe function. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
