import { PLATFORM_RETURN } from '@rafta/types/endpoints/platformSignIn';
import { readBytes } from '../../platform/http/body';
import { route } from '../../platform/http/handle';
import { currentScope } from '../../platform/http/scope';

const MAX_BYTES = 32 * 1024;

const HAND_OVER = `new BroadcastChannel('${PLATFORM_RETURN}').postMessage(document.body.dataset.reply)`;

/** Where a provider posts a browser's sign-in. It passes the form to the app's own window. */
export const returnPage = route(PLATFORM_RETURN, async (request) => {
  // Encoded anew, the form holds no character that could end the attribute.
  const reply = new URLSearchParams(String(await readBytes(request, MAX_BYTES))).toString();
  const script = `<script nonce="${currentScope().nonce}">${HAND_OVER}</script>`;
  const body = `<body data-reply="${reply.replaceAll('&', '&amp;')}">${script}`;
  return new Response(`<!doctype html><title>Rafta</title>${body}`, {
    headers: { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' },
  });
});
