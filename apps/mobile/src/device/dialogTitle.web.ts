import type { View } from 'react-native';

/** The sheet library passes no label to its modal, so the dialog is named from the inside. */
export function presentDialogTitle(content: View, title: string): void {
  if (content instanceof Element)
    content.closest('[aria-modal]')?.setAttribute('aria-label', title);
}
