import type { FontFiles } from '@rafta/formats/printing';
import regularUrl from '../../assets/fonts/Geist-Regular.ttf?url';
import strongUrl from '../../assets/fonts/SpaceGrotesk-SemiBold.ttf?url';
import { readBytes } from './files';

export const readFontFiles = async (): Promise<FontFiles> => ({
  regular: await readBytes(regularUrl),
  strong: await readBytes(strongUrl),
});
