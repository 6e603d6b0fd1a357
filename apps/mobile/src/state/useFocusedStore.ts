import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';

/**
 * `useSyncExternalStore` for the focused screen only. A hidden screen is not redrawn by a change,
 * and catches up when it is focused again.
 */
export function useFocusedStore<Value>(
  onChange: (listener: () => void) => () => void,
  read: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribe = (notify: () => void): (() => void) => {
    const stopFocus = navigation?.addListener('focus', notify);
    const stopChanges = onChange(() => {
      if (navigation?.isFocused() ?? true) notify();
    });
    return () => {
      stopFocus?.();
      stopChanges();
    };
  };
  return useSyncExternalStore(subscribe, read);
}
