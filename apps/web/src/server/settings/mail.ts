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
