export type CameraTrouble = 'denied' | 'noCamera';

export interface BarcodeCameraProps {
  /** Off while the app is in the background. */
  active: boolean;
  torch: boolean;
  /** Called for every frame, with the codes in view. */
  onCodes: (codes: string[]) => void;
  onReady: (hasTorch: boolean) => void;
  onTrouble: (trouble: CameraTrouble) => void;
}
