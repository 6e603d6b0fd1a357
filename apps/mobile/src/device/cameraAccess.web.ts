export const openCameraSettings: (() => Promise<void>) | null = null;
