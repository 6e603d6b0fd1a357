import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { confirmBeforeUnload } from '@/device/browserTab';

/** The navigation that was interrupted, kept while DiscardSheet asks about it. */
export const usePendingExit = create<{ exit: (() => void) | null }>(() => ({ exit: null }));

/**
 * Asks before a screen with unsaved typing is left, whichever way. After a save, leave through the
 * function that it returns: `leave(navigation.goBack)`.
 */
export function useDiscardGuard(
  dirty: boolean,
  onLeave?: () => unknown,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    function exit(): void {
      onLeave?.();
      navigation.dispatch(data.action);
    }
    if (saved.current) return exit();
    Keyboard.dismiss();
    usePendingExit.setState({ exit });
  });
  useEffect(() => (dirty ? confirmBeforeUnload() : undefined), [dirty]);

  return (navigate) => {
    saved.current = true;
    navigate();
    saved.current = false;
  };
}
