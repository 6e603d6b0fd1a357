import { shareText } from '@/device/shareSheet';
import { showToast } from './toasts';

/** Opens the share sheet, and tells the reader if the text was copied instead, or neither. */
export const shareMessage = (
  text: string,
  toasts: { copied: string; failed: string },
): Promise<void> =>
  shareText(text).then(
    (outcome) => void (outcome === 'copied' && showToast(toasts.copied)),
    () => void showToast(toasts.failed, { tone: 'warning' }),
  );
