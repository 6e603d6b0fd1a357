import BootSplash from 'react-native-bootsplash';

export const hideSplash = (): Promise<void> => BootSplash.hide({ fade: true });
