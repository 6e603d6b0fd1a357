import type { ProviderSetup } from '@rafta/types/endpoints/platformSignIn';
import type { Settings } from '../../platform/settings';

export interface TrustedProvider extends ProviderSetup {
  keysUrl: string;
  issuers: string[];
}

export const appleAddress = (settings: Settings, name: string): string =>
  new URL(`/auth/${name}`, settings.RAFTA_APPLE_URL).href;

const listed = (list: string): string[] => list.split(/[\s,]+/).filter(Boolean);

/** The providers that the operator has given a client id. No other is ever contacted. */
export function configuredProviders(settings: Settings): TrustedProvider[] {
  const providers: TrustedProvider[] = [];
  if (settings.RAFTA_APPLE_BUNDLE_ID || settings.RAFTA_APPLE_SERVICES_ID) {
    providers.push({
      provider: 'apple',
      clientIds: { ios: settings.RAFTA_APPLE_BUNDLE_ID, web: settings.RAFTA_APPLE_SERVICES_ID },
      authorizeUrl: appleAddress(settings, 'authorize'),
      keysUrl: appleAddress(settings, 'keys'),
      issuers: listed(settings.RAFTA_APPLE_ISSUERS),
    });
  }
  // The phone apps ask for their tokens in the web client's name too.
  if (settings.RAFTA_GOOGLE_WEB_CLIENT_ID) {
    providers.push({
      provider: 'google',
      clientIds: {
        web: settings.RAFTA_GOOGLE_WEB_CLIENT_ID,
        ios: settings.RAFTA_GOOGLE_IOS_CLIENT_ID,
        android: settings.RAFTA_GOOGLE_ANDROID_CLIENT_ID,
      },
      authorizeUrl: settings.RAFTA_GOOGLE_AUTHORIZE_URL,
      keysUrl: settings.RAFTA_GOOGLE_KEYS_URL,
      issuers: listed(settings.RAFTA_GOOGLE_ISSUERS),
    });
  }
  return providers;
}
