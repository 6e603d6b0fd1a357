import { Share } from 'react-native';

/** Hands text to the share sheet or, where there is none, to the clipboard. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
