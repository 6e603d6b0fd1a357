/** A browser tells only by being asked again, which is left to the reader. */
export const isCameraAllowed = (): boolean => false;

export const openCameraSettings: (() => Promise<void>) | null = null;
