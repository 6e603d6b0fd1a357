import type { View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

/**
 * Hands a picture of a view to the share sheet. `name` has no ending. Give the view
 * `collapsable={false}` and a background of its own.
 */
export async function sharePicture(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // Android answers with a URI, and iOS with a bare path.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await Share.open({ url, type: 'image/png', failOnCancel: false });
}
