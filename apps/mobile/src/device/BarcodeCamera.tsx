import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { SCANNED_FORMATS, textsOf } from './barcodes';
import { requestCameraPermission } from './cameraPermission';

export type CameraError = 'denied' | 'noCamera' | 'noDecoder';

export interface BarcodeCameraProps {
  /** Off while the app is in the background. */
  active: boolean;
  torch: boolean;
  /** Called for every frame, with the codes in view. */
  onCodes: (codes: string[]) => void;
  onReady: (hasTorch: boolean) => void;
  onError: (trouble: CameraError) => void;
}

/** Some phones cannot focus nearer than 20 cm, and a closer view makes the reader step back. */
const ZOOM = 1.8;
/** The list of cameras arrives a moment after the first render. */
const CAMERA_LIST_TIMEOUT_MS = 3000;
const MAIN_LENS = { physicalDevices: ['wide-angle' as const] };

/** Fills its parent. */
export function BarcodeCamera({
  active,
  torch,
  onCodes,
  onReady,
  onError,
}: BarcodeCameraProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);
  const [started, setStarted] = useState(false);
  const device = useCameraDevice('back', MAIN_LENS);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: SCANNED_FORMATS,
    onBarcodeScanned: (barcodes) => onCodes(textsOf(barcodes)),
    // A frame that fails to scan needs no report: the next one is tried.
    onError: () => undefined,
  });

  useEffect(() => {
    void requestCameraPermission().then((granted) =>
      granted ? setAllowed(true) : onError('denied'),
    );
  }, [onError]);

  useEffect(() => {
    if (!allowed) return;
    if (device) return onReady(device.hasTorch);
    const timer = setTimeout(() => onError('noCamera'), CAMERA_LIST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [allowed, device, onReady, onError]);

  if (!allowed || !device) return null;
  // Android rejects a zoom or a light before the session starts, and reports that as an error too.
  const running = started && active;
  return (
    <Camera
      isActive={active}
      device={device}
      outputs={[scanner]}
      zoom={running ? Math.min(ZOOM, device.maxZoom) : undefined}
      torchMode={running && device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      onStarted={() => setStarted(true)}
      onStopped={() => setStarted(false)}
      onError={() => started || onError('noCamera')}
      style={StyleSheet.absoluteFill}
    />
  );
}
