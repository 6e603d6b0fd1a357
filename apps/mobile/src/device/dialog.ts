import { AccessibilityInfo, type View } from 'react-native';

/** Tells a screen reader about the dialog that has just opened around `content`. */
export const introduceDialog: (content: View, title: string) => void = (_content, title) =>
  AccessibilityInfo.announceForAccessibility(title);
