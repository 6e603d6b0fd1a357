import type { View } from 'react-native';

/** The sheet library gives its modal no name and leaves the focus on the scrim. */
export function introduceDialog(content: View, title: string): void {
  if (!(content instanceof HTMLElement)) return;
  const element: HTMLElement = content;
  element.closest('[aria-modal]')?.setAttribute('aria-label', title);
  if (element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
