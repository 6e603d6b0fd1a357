import { Linking } from 'react-native';
import { serverAddress } from '@/device/serverAddress';
import { currentLanguage } from '@/i18n';
import { showError } from '@/state/showError';

export const LEGAL_PAGES = ['privacy', 'terms'] as const;

export const openLegalPage = (page: (typeof LEGAL_PAGES)[number]): Promise<void> =>
  Linking.openURL(`${serverAddress}/${page}?lang=${currentLanguage()}`).catch(showError);
