import { z } from 'zod';

export const mailSettings = {
  RAFTA_SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected smtp:// or smtps://user:password@host:port' })
    .optional(),
  RAFTA_MAIL_FROM: z
    .string()
    .includes('@', 'expected a sender, such as "Rafta <rafta@example.org>"')
    .default('Rafta <rafta@localhost>'),
};

/** Nobody can sign in without mail, though commands that only touch the database need none. */
export function requireSmtpUrl({ RAFTA_SMTP_URL: url }: { RAFTA_SMTP_URL?: string }): string {
  if (url) return url;
  throw new Error('RAFTA_SMTP_URL: not set; expected smtp:// or smtps://user:password@host:port');
}
