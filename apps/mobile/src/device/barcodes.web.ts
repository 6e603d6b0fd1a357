import { once } from 'es-toolkit';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { isOwnQrCode } from './ownQrCodes';

const loadDecoder = once(async () => {
  const zxing = await import('zxing-wasm/reader');
  // By default it fetches its WebAssembly from a third party.
  zxing.prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  return zxing;
});

export async function barcodesIn(picture: Blob | ImageData): Promise<string[]> {
  const found = await (
    await loadDecoder()
  ).readBarcodes(picture, { formats: ['EAN13', 'UPCA', 'QRCode'] });
  return found
    .filter(({ format, text }) => format !== 'QRCode' || isOwnQrCode(text))
    .map(({ text }) => text);
}

export const barcodesInPhoto = async (uri: string): Promise<string[]> =>
  barcodesIn(await (await fetch(uri)).blob());
