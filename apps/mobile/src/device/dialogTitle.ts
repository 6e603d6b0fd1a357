import { AccessibilityInfo, type View } from 'react-native';

/** Tells a screen reader the title of the dialog that has just opened around `content`. */
export function presentDialogTitle(_content: View, title: string): void {
  AccessibilityInfo.announceForAccessibility(title);
}
