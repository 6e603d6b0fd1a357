import { useSoundSettings } from './soundSettings';
import { useSoundscape } from './useSoundscape';

export const useReadingSounds = (): void => useSoundscape(useSoundSettings().whileReading);
