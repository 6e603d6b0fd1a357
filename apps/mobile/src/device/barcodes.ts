import { Images } from 'react-native-nitro-image';
import {
  createBarcodeScanner,
  type Barcode,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { isOwnQrCode } from './ownQrCodes';

/** A constant, because a new array makes the camera reconfigure itself. */
export const SCANNED_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'qr-code'];

/** A cover may carry its publisher's QR code, so only labels count. */
export const textsOf = (barcodes: Barcode[]): string[] =>
  barcodes.flatMap(({ format, rawValue }) =>
    rawValue && (format !== 'qr-code' || isOwnQrCode(rawValue)) ? rawValue : [],
  );

export async function barcodesInPhoto(uri: string): Promise<string[]> {
  const photo = await Images.loadFromFileAsync(decodeURIComponent(uri.replace('file://', '')));
  return textsOf(
    await createBarcodeScanner({ barcodeFormats: SCANNED_FORMATS }).scanCodesInImageAsync(photo),
  );
}
