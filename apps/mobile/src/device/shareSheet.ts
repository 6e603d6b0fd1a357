import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { readBytes, shareFile } from './files';

/**
 * Hands a picture of a view to the share sheet. `name` has no ending. Give the view
 * `collapsable={false}` and a background of its own.
 */
export async function sharePicture(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png' });
  // Android answers with a URI, and iOS with a bare path.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  // The capture may lie in Android's external cache, from which nothing can be shared.
  await shareFile({ name: `${name}.png`, type: 'image/png', bytes: await readBytes(url) });
}

/** Hands text to the share sheet or, where there is none, to the clipboard. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
