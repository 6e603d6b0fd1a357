import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/**
 * Follows an outside value, which must keep its identity while nothing changes. A screen that is
 * out of sight catches up when it returns, so it costs a change nothing.
 */
export function useValueInSight<Value>(
  onChange: (listener: () => void) => () => void,
  read: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFocus = navigation?.addListener('focus', notify);
      const stopChanges = onChange(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        stopFocus?.();
        stopChanges();
      };
    },
    [navigation, onChange],
  );
  return useSyncExternalStore(subscribe, read);
}
