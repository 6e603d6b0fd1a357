import type { View } from 'react-native';

// The navigator hides a covered screen with `display: none`, so all in it measures zero.
export const coveredScreensKeepLayout: boolean = false;

export const inert: object = { inert: true };

// react-native-web would wait 50 ms, by when a quick tap is over.
export const instantPressProps: object = { delayPressIn: 0 };

/** The sheet library gives its modal no name and leaves the focus on the scrim. */
export function announceDialog(content: View, title: string): void {
  if (!(content instanceof HTMLElement)) return;
  const element: HTMLElement = content;
  element.closest('[aria-modal]')?.setAttribute('aria-label', title);
  if (element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

export function lockScrollWhile(isLocked: () => boolean): () => void {
  const prevent = (event: Event): void => {
    if (event.cancelable && isLocked()) event.preventDefault();
  };
  // A browser settles whether a touch can be cancelled as it starts, so this listens beforehand.
  document.addEventListener('touchmove', prevent, { passive: false, capture: true });
  return () => document.removeEventListener('touchmove', prevent, { capture: true });
}

/** A browser does not tell whether a screen reader is on. */
export const timeToAct = (usualMs: number): Promise<number> => Promise.resolve(usualMs);
