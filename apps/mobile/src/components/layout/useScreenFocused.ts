import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also true outside any navigator. */
export function useScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = (notify: () => void): (() => void) => {
    const stops = [
      navigation?.addListener('focus', notify),
      navigation?.addListener('blur', notify),
    ];
    return (): void => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
