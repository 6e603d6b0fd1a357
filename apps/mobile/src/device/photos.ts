import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { askForCamera } from './cameraAccess';
import { PHOTO_QUALITY, PHOTO_SIDE, type PhotoOutcome, type PhotoSource } from './photoShapes';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIDE,
  maxHeight: PHOTO_SIDE,
  quality: PHOTO_QUALITY,
  assetRepresentationMode: 'compatible',
} as const;

export async function pickPhoto(source: PhotoSource): Promise<PhotoOutcome> {
  // The picker neither asks for the camera nor says that it was refused.
  if (source === 'camera' && !(await askForCamera())) return 'denied';
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launch(OPTIONS);
  if (didCancel) return 'cancelled';
  if (errorCode === 'camera_unavailable') return 'noCamera';
  const { uri, width, height } = assets?.[0] ?? {};
  return uri && width && height ? { uri, width, height } : 'unreadable';
}
