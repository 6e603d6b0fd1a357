import { AccessibilityInfo, type View } from 'react-native';

/** Whether a screen keeps its measurements while another lies over it. */
export const coveredScreensKeepLayout: boolean = true;

/** Props for a view whose content neither a screen reader nor the keyboard should reach. */
export const inert: object = { 'aria-hidden': true };

/** Props that make a Pressable look pressed as soon as it is touched. */
export const instantPressProps: object = {};

/** Tells a screen reader about the dialog that has just opened around `content`. */
export const announceDialog: (content: View, title: string) => void = (_content, title) =>
  AccessibilityInfo.announceForAccessibility(title);

/** Stops a drag from scrolling the page. A phone's gesture system does that by itself. */
export const lockScrollWhile: (isLocked: () => boolean) => () => void = () => () => undefined;

/** Long enough to hear a message out, and to swipe to its button. */
const SCREEN_READER_ACTION_MS = 60_000;

/** How long this reader needs to reach a button that others get `usualMs` for. */
export async function timeToAct(usualMs: number): Promise<number> {
  const [chosenMs, hasScreenReader] = await Promise.all([
    AccessibilityInfo.getRecommendedTimeoutMillis(usualMs),
    AccessibilityInfo.isScreenReaderEnabled(),
  ]);
  return Math.max(usualMs, chosenMs, hasScreenReader ? SCREEN_READER_ACTION_MS : 0);
}
