import type { Page } from '@playwright/test';
import { barcodePng } from '../../catalogue/pictures';

/** Gives the page a camera that films a canvas, and returns the way to hold a barcode before it. */
export async function attachCamera(page: Page): Promise<(digits: string) => Promise<void>> {
  await page.addInitScript(`{
    const lens = Object.assign(document.createElement('canvas'), { width: 1000, height: 560 });
    const pen = lens.getContext('2d');
    window.heldUp = new Image();
    setInterval(() => {
      pen.fillStyle = 'wheat';
      pen.fillRect(0, 0, 1000, 560);
      pen.drawImage(heldUp, 500 - heldUp.width / 2, 280 - heldUp.height / 2);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => lens.captureStream();
  }`);
  return async (digits) => {
    const picture = (await barcodePng(digits)).toString('base64');
    await page.evaluate(`heldUp.src = 'data:image/png;base64,${picture}'`);
  };
}

export async function choosePicture(page: Page, button: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).tap();
  await (await chooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}
