import { APP_LANGUAGES, type AppLanguage } from '@rafta/types';
import { findBestLanguageTag, getTimeZone } from 'react-native-localize';

export const deviceLanguage = (): AppLanguage =>
  findBestLanguageTag(APP_LANGUAGES)?.languageTag ?? 'en';

export const deviceTimeZone = (): string => getTimeZone();
