import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { Provider } from '@rafta/types/endpoints/platformSignIn';
import { once } from 'es-toolkit';
import { html } from 'hono/html';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { serverNow } from './serverNow';
import type { StandIn } from './standIn';

const CLIENT_IDS: Record<Provider, string> = { apple: 'test.rafta.web', google: 'rafta-web.test' };
const AUTHORIZE_PATHS: Record<Provider, string> = {
  apple: '/auth/authorize',
  google: '/google/authorize',
};
const TOKEN_SECONDS = 3600;

const ASK_WHO = html`<!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width" />
    <meta name="color-scheme" content="dark light" />
    <title>Test identity provider</title>
    <form method="post" style="font: 16px/3 sans-serif; margin: 2em">
      <h1>Test identity provider</h1>
      <label>Sign in as <input name="email" type="email" required autofocus /></label>
      <button>Continue</button>
    </form>
  </html>`;

/**
 * Takes Apple's and Google's place: their keys, their sign-in pages, and Apple's revocation.
 * `POST /identity/token` with `{provider, claims}` signs any token, and `GET /identity/revoked`
 * lists what was revoked.
 */
export const identity: StandIn = {
  start({ controls, controlsUrl }) {
    // Making an RSA key is slow, and most servers never need one.
    const keys = once(() => generateKeyPair('RS256'));
    const kid = randomUUID();
    const developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const revoked: unknown[] = [];

    async function signToken(provider: Provider, claims: JWTPayload): Promise<string> {
      const iat = Math.floor((await serverNow(controls)) / 1000);
      const usual = { iss: `${controlsUrl}/${provider}`, aud: CLIENT_IDS[provider], iat };
      return new SignJWT({ ...usual, exp: iat + TOKEN_SECONDS, jti: randomUUID(), ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign((await keys()).privateKey);
    }

    controls.get('/auth/keys', async (c) =>
      c.json({ keys: [{ ...(await exportJWK((await keys()).publicKey)), kid }] }),
    );
    controls.get('/identity/revoked', (c) => c.json(revoked));
    controls.post('/identity/token', async (c) => {
      const { provider, claims } = await c.req.json<{ provider: Provider; claims: JWTPayload }>();
      return c.json(await signToken(provider, claims));
    });

    for (const provider of ['apple', 'google'] as const) {
      controls.get(AUTHORIZE_PATHS[provider], (c) => c.html(ASK_WHO));
      controls.post(AUTHORIZE_PATHS[provider], async (c) => {
        const { nonce, state, redirect_uri: back } = c.req.query();
        const email = String((await c.req.parseBody()).email);
        const sub = Buffer.from(email).toString('hex');
        const token = await signToken(provider, { sub, email, email_verified: true, nonce });
        return c.html(
          html`<body onload="document.forms[0].submit()">
            <form method="post" action="${back}">
              <input type="hidden" name="id_token" value="${token}" />
              <input type="hidden" name="state" value="${state}" />
              <input type="hidden" name="code" value="${randomUUID()}" />
            </form>
          </body>`,
        );
      });
    }

    controls.on('POST', ['/auth/token', '/auth/revoke'], async (c) => {
      const form = await c.req.parseBody();
      const expected = {
        issuer: 'TESTTEAM',
        subject: String(form.client_id),
        audience: controlsUrl,
      };
      await jwtVerify(String(form.client_secret), developerKey.publicKey, {
        ...expected,
        currentDate: new Date(await serverNow(controls)),
      });
      if (form.code) return c.json({ refresh_token: `refresh-${form.code}` });
      revoked.push(form.token);
      return c.body(null);
    });

    // With no ids for the phone apps, they never offer the real Apple or Google.
    return {
      RAFTA_APPLE_SERVICES_ID: CLIENT_IDS.apple,
      RAFTA_APPLE_URL: controlsUrl,
      RAFTA_APPLE_ISSUERS: `${controlsUrl}/apple`,
      RAFTA_APPLE_TEAM_ID: 'TESTTEAM',
      RAFTA_APPLE_KEY_ID: 'TESTKEY',
      RAFTA_APPLE_PRIVATE_KEY: String(
        developerKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
      RAFTA_GOOGLE_WEB_CLIENT_ID: CLIENT_IDS.google,
      RAFTA_GOOGLE_KEYS_URL: `${controlsUrl}/auth/keys`,
      RAFTA_GOOGLE_AUTHORIZE_URL: controlsUrl + AUTHORIZE_PATHS.google,
      RAFTA_GOOGLE_ISSUERS: `${controlsUrl}/google`,
    };
  },
};
