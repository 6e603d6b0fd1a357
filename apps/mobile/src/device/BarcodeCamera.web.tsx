import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { barcodesIn } from './barcodes.web';
import type { BarcodeCameraProps, CameraError } from './BarcodeCamera';

const FRAME_INTERVAL_MS = 120;
const FILL = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

class DecoderError extends Error {}

function reasonOf(error: Error): CameraError {
  if (error instanceof DecoderError) return 'noDecoder';
  return error.name === 'NotAllowedError' ? 'denied' : 'noCamera';
}

async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
  report: (codes: string[]) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280 },
  });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    const { videoWidth: width, videoHeight: height } = video;
    const context = new OffscreenCanvas(width, height).getContext('2d', {
      willReadFrequently: true,
    });
    while (context && stream.active) {
      context.drawImage(video, 0, 0, width, height);
      const frame = context.getImageData(0, 0, width, height);
      const codes = await barcodesIn(frame).catch(() => Promise.reject(new DecoderError()));
      signal.throwIfAborted();
      report(codes);
      await delay(FRAME_INTERVAL_MS, { signal });
    }
    throw new Error('The camera has stopped.');
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function BarcodeCamera({ active, onCodes, onError }: BarcodeCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    if (!active || !video.current) return;
    const controller = new AbortController();
    scan(video.current, controller.signal, (codes) => report(codes)).catch((error: Error) => {
      if (!controller.signal.aborted) onError(reasonOf(error));
    });
    return () => controller.abort();
  }, [active, onError]);

  return <video ref={video} aria-hidden muted playsInline style={FILL} />;
}
