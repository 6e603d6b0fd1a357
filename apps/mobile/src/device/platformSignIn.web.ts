import { PLATFORM_RETURN, type ProviderSetup } from '@rafta/types/endpoints/platformSignIn';
import type { PlatformSignIn } from './platformSignIn';

const CLOSED_POLL_MS = 500;

const AUTHORIZE_PARAMS = {
  apple: { response_type: 'code id_token', scope: 'email' },
  google: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
};

/** The form that the provider posted back, or null once the reader has closed its window. */
function waitForReply(popup: Window, state: string): Promise<URLSearchParams | null> {
  const channel = new BroadcastChannel(PLATFORM_RETURN);
  let watch: ReturnType<typeof setInterval>;
  return new Promise<URLSearchParams | null>((resolve) => {
    watch = setInterval(() => popup.closed && resolve(null), CLOSED_POLL_MS);
    channel.onmessage = ({ data }: MessageEvent<string>) => {
      const reply = new URLSearchParams(data);
      if (reply.get('state') === state) resolve(reply);
    };
  }).finally(() => {
    clearInterval(watch);
    channel.close();
  });
}

/** OpenID Connect in a second window, so that no provider's script runs beside the library. */
export function platformSignIn(setup: ProviderSetup): PlatformSignIn | null {
  const { provider, clientIds, authorizeUrl } = setup;
  const clientId = clientIds.web;
  if (!clientId) return null;
  const redirectUri = window.location.origin + PLATFORM_RETURN;
  return {
    async prove(getNonce) {
      // Opened before anything is awaited, or the browser would not credit it to the tap.
      const popup = window.open('', '_blank', 'popup,width=480,height=640');
      if (!popup) throw Object.assign(new Error('No window opened.'), { code: 'popup_blocked' });
      try {
        const { nonce, hash } = await getNonce();
        const query = new URLSearchParams({
          ...AUTHORIZE_PARAMS[provider],
          client_id: clientId,
          redirect_uri: redirectUri,
          response_mode: 'form_post',
          nonce: hash,
          state: hash,
        });
        popup.location.href = `${authorizeUrl}?${query}`;
        const reply = await waitForReply(popup, hash);
        const idToken = reply?.get('id_token');
        const authorizationCode = reply?.get('code') ?? undefined;
        return idToken ? { provider, idToken, nonce, authorizationCode, redirectUri } : null;
      } finally {
        popup.close();
      }
    },
  };
}
