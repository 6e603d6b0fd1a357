import { File } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestCameraPermission } from './cameraPermission';
import {
  PHOTO_QUALITY,
  MAX_PHOTO_SIDE,
  type Photo,
  type PhotoOutcome,
  type PhotoSource,
} from './photoTypes';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE,
  maxHeight: MAX_PHOTO_SIDE,
  quality: PHOTO_QUALITY,
  assetRepresentationMode: 'compatible',
} as const;

export async function pickPhoto(source: PhotoSource): Promise<PhotoOutcome> {
  // The picker neither asks for the camera nor says that it was refused.
  if (source === 'camera' && !(await requestCameraPermission())) return 'denied';
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launch(OPTIONS);
  if (didCancel) return 'cancelled';
  if (errorCode === 'camera_unavailable') return 'noCamera';
  const { uri, width, height } = assets?.[0] ?? {};
  return uri && width && height ? { uri, width, height } : 'unreadable';
}

/** Deletes a photo's temporary file. A photo from the gallery is a copy, so the original stays. */
export function discardPhoto({ uri }: Photo): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
