/** Finding out would prompt again, so the reader retries by hand. */
export const isCameraAllowed = (): boolean => false;

export const openCameraSettings: (() => Promise<void>) | null = null;
