import { LIMITS } from '@rafta/types';
import { clamp } from 'es-toolkit';
import { fetch, type Response } from 'undici';
import type { Setup } from '../context';
import { readLimited } from '../http/body';
import { HttpError } from '../http/HttpError';
import { HOUR, instantFrom, MINUTE, type Clock } from '../services/clock';
import { guardedAgents, publicWeb } from './publicWeb';

export interface Download {
  /** Where the redirects ended. */
  url: string;
  bytes: Buffer;
  charset?: string;
}

interface Options {
  accept: string;
  /** A server from the settings. It may be private, and it alone is sent its password. */
  trusted?: { url: string; username?: string; password?: string };
  /** A deadline that several downloads share. */
  signal?: AbortSignal;
}

function refusalOf({ status, headers }: Response, clock: Clock): HttpError {
  const message = `The site answered ${status}.`;
  if (status !== 429)
    return new HttpError(status >= 500 ? 'site_unavailable' : 'page_unreadable', message);
  const asked = headers.get('retry-after') ?? '';
  const waitMs = Number(asked) * 1000 || Date.parse(asked) - clock.now() || MINUTE;
  return new HttpError('site_unavailable', message, {
    resetsAt: instantFrom(clock, clamp(waitMs, 1000, HOUR)),
  });
}

const tooLarge = (): HttpError =>
  new HttpError('page_unreadable', `The reply is over ${LIMITS.fetchedBytes} bytes.`);

/** Fails with `site_unavailable` where a later try may work, and otherwise with another code. */
export async function download(
  { addressRule = publicWeb, clock }: Setup,
  link: string,
  { accept, trusted, signal = AbortSignal.timeout(LIMITS.fetchSeconds * 1000) }: Options,
): Promise<Download> {
  const url = URL.parse(link);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    throw new HttpError('link_refused', 'Expected an http or https link without a password.');
  }
  const trustedOrigin = trusted && new URL(trusted.url).origin;
  const login =
    url.origin === trustedOrigin &&
    trusted?.username &&
    `${trusted.username}:${trusted.password ?? ''}`;
  try {
    const response = await fetch(url, {
      signal,
      dispatcher: guardedAgents(addressRule)(trustedOrigin),
      headers: {
        accept,
        'accept-language': 'tr, en;q=0.8',
        'user-agent': 'Mozilla/5.0 (compatible; Rafta)',
        ...(login && { authorization: `Basic ${Buffer.from(login).toString('base64')}` }),
      },
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw refusalOf(response, clock);
    }
    const charset = /charset="?([\w-]+)/i.exec(response.headers.get('content-type') ?? '')?.[1];
    // The limit counts bytes after decompression.
    const bytes = await readLimited(response.body, LIMITS.fetchedBytes, tooLarge);
    return { url: response.url, bytes, charset };
  } catch (error) {
    const reason = (error instanceof Error && error.cause) || error;
    // The original is left out: it names the reader's link, and would reach the log.
    throw reason instanceof HttpError
      ? reason
      : new HttpError('site_unavailable', 'The site did not answer.');
  }
}
