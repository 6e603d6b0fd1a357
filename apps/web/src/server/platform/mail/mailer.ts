import type { Transporter } from 'nodemailer';
import type { Mail, Mailer } from '../context';
import { HttpError } from '../http/HttpError';
import type { Settings } from '../settings';

const TIMEOUT_MS = 10_000;

export async function openTransport(url: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
}

export function createMailer({ RAFTA_SMTP_URL: url, RAFTA_MAIL_FROM: from }: Settings): Mailer {
  async function send(mail: Mail): Promise<void> {
    if (!url) throw new HttpError('mail_unavailable', 'This server has no mail server set.');
    const transport = await openTransport(url);
    try {
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    } catch (cause) {
      throw new HttpError('mail_unavailable', 'The mail could not be sent.', { cause });
    }
  }
  return { send };
}
