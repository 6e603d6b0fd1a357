import { useEffect, useEffectEvent } from 'react';

const DEBOUNCE_MS = 300;

/** Calls back once typing has paused, and at once when the text is cleared. */
export function useDebouncedText(text: string, onPause: (text: string) => void): void {
  const report = useEffectEvent(onPause);
  useEffect(() => {
    const timer = setTimeout(() => report(text), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
}
