import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

const POLICY = 'content-security-policy';

const BASE_HEADERS = new Map([
  [POLICY, "default-src 'none'; frame-ancestors 'none'"],
  ['x-content-type-options', 'nosniff'],
  // Browsers heed it only over HTTPS.
  ['strict-transport-security', 'max-age=31536000'],
]);

const pagePolicy = (nonce: string): string =>
  [
    "default-src 'self'",
    // Barcodes, text recognition and PDFs run as WebAssembly.
    `script-src 'self' 'nonce-${nonce}' 'wasm-unsafe-eval'`,
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    // The reader's own photos and files, and the fonts inside a PDF.
    ...['img', 'media', 'font', 'connect'].map((kind) => `${kind}-src 'self' blob: data:`),
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');

/** Gives the nonce that an inline script needs, unless the request is to the API. */
export function setSecurityHeaders(
  request: IncomingMessage,
  response: ServerResponse,
): string | undefined {
  response.setHeaders(BASE_HEADERS);
  if (request.url?.startsWith('/api/')) return undefined;

  const nonce = randomUUID();
  // Next finds the nonce for its own scripts in the request's copy.
  request.headers[POLICY] = pagePolicy(nonce);
  response.setHeader(POLICY, request.headers[POLICY]);
  response.setHeader('x-frame-options', 'DENY');
  response.setHeader('referrer-policy', 'same-origin');
  response.setHeader('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
  return nonce;
}
