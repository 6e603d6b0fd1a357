import type { User } from '@rafta/types';
import { requestCode, updateMe, verifyCode } from '@rafta/types/endpoints/account';
import type { Message } from '../mailbox/smtp';
import { callerFor, type Caller } from './call';

export interface SignedInReader {
  token: string;
  user: User;
  call: Caller;
}

/** A running Rafta and its stand-ins, reached over HTTP alone, so from any process. */
export interface Client {
  url: string;
  mailboxUrl: string;
  /** Calls without a token. */
  call: Caller;
  /** A stand-in's route on the mailbox's port: GET, or POST when there is a body. */
  control<T>(path: string, body?: object): Promise<T>;
  mailbox: {
    /** Newest first. */
    messages(to: string): Promise<Message[]>;
    latestCode(to: string): Promise<string>;
  };
  clock: {
    advance(ms: number): Promise<void>;
    set(instant: string): Promise<void>;
  };
  signIn(email: string, nickname?: string): Promise<SignedInReader>;
}

export function clientFor({ url, mailboxUrl }: Pick<Client, 'url' | 'mailboxUrl'>): Client {
  const call = callerFor(url);

  async function control<T>(path: string, body?: object): Promise<T> {
    const init = body && { method: 'POST', body: JSON.stringify(body) };
    const response = await fetch(new URL(path, mailboxUrl), init);
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return (await response.json()) as T;
  }

  const messages = (to: string): Promise<Message[]> =>
    control(`/messages?to=${encodeURIComponent(to)}`);

  async function latestCode(to: string): Promise<string> {
    const code = (await messages(to))[0]?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${to}.`);
    return code;
  }

  async function signIn(email: string, nickname?: string): Promise<SignedInReader> {
    await call(requestCode, { body: { email } });
    const body = { email, code: await latestCode(email), timeZone: 'Europe/Istanbul' };
    const { token, user } = await call(verifyCode, { body });
    const callAs = callerFor(url, token);
    return {
      token,
      user: nickname ? await callAs(updateMe, { body: { nickname } }) : user,
      call: callAs,
    };
  }

  return {
    url,
    mailboxUrl,
    call,
    control,
    mailbox: { messages, latestCode },
    clock: {
      advance: (advanceMs) => control('/clock', { advanceMs }),
      set: (now) => control('/clock', { now }),
    },
    signIn,
  };
}
