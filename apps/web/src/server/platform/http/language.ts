import { APP_LANGUAGES, type AppLanguage } from '@rafta/types';
import Negotiator from 'negotiator';

/** The language of ours that Accept-Language ranks highest, or else English. */
export function preferredLanguage(headers: Headers): AppLanguage {
  const accepted = { 'accept-language': headers.get('accept-language') ?? '' };
  const best = new Negotiator({ headers: accepted }).language(['en', ...APP_LANGUAGES]);
  return APP_LANGUAGES.find((language) => language === best) ?? 'en';
}
