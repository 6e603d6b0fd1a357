import type { FontFiles } from '@rafta/formats/printing';
import { fonts } from '@rafta/tokens';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** The files that the app's own text is set from. */
const FOLDERS = Platform.OS === 'android' ? ['fonts'] : [];

const readFont = (name: string): Promise<Uint8Array> =>
  new File(Paths.bundle, ...FOLDERS, `${name}.ttf`).bytes();

export const readFontFiles = async (): Promise<FontFiles> => ({
  regular: await readFont(fonts.text),
  strong: await readFont(fonts.display),
});
