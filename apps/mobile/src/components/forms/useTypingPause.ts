import { useEffect, useEffectEvent } from 'react';

const PAUSE_MS = 300;

/** Calls back once the text has stood still for a moment, and at once when it is emptied. */
export function useTypingPause(text: string, onPause: (text: string) => void): void {
  const report = useEffectEvent(onPause);
  useEffect(() => {
    const timer = setTimeout(() => report(text), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
}
