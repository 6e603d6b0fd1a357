import type { View } from 'react-native';
import { readBytes, shareFile } from './files';

const PIXELS_PER_POINT = 3;

export async function sharePicture(view: View, name: string): Promise<void> {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    scale: PIXELS_PER_POINT,
    backgroundColor: null,
    logging: false,
  });
  const bytes = await readBytes(canvas.toDataURL());
  await shareFile({ name: `${name}.png`, type: 'image/png', bytes });
}

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.canShare?.({ text })) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
