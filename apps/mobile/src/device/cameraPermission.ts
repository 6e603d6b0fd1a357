import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

/** Asks only where the reader has not answered yet. */
export async function requestCameraPermission(): Promise<boolean> {
  const status = VisionCamera.cameraPermissionStatus;
  return status === 'not-determined'
    ? VisionCamera.requestCameraPermission()
    : status === 'authorized';
}

export const isCameraAllowed = (): boolean => VisionCamera.cameraPermissionStatus === 'authorized';

/** Null where the app cannot open the system's settings, as in a browser. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
