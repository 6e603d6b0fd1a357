import { Images } from 'react-native-nitro-image';
import {
  createBarcodeScanner,
  type Barcode,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A constant, because a new array makes the camera reconfigure itself. */
export const BOOK_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a'];

export const digitsOf = (barcodes: Barcode[]): string[] =>
  barcodes.flatMap(({ rawValue }) => rawValue ?? []);

export async function barcodesInPhoto(uri: string): Promise<string[]> {
  const photo = await Images.loadFromFileAsync(decodeURIComponent(uri.replace('file://', '')));
  return digitsOf(
    await createBarcodeScanner({ barcodeFormats: BOOK_FORMATS }).scanCodesInImageAsync(photo),
  );
}
