import { LIMITS, type AppLanguage } from '@rafta/types';
import type { Mail } from '../mail/mailer';

const WORDING: Record<AppLanguage, { subject: string; use: string; unasked: string }> = {
  en: {
    subject: 'Your Rafta sign-in code',
    use: `It works once, for the next ${LIMITS.codeMinutes} minutes. Don’t share it with anyone.`,
    unasked: 'If you didn’t ask for it, you can ignore this e-mail.',
  },
  tr: {
    subject: 'Rafta giriş kodun',
    use: `Bu kod ${LIMITS.codeMinutes} dakika geçerli ve tek kullanımlık. Kimseyle paylaşma.`,
    unasked: 'Kodu sen istemediysen bu e-postayı yok sayabilirsin.',
  },
};

export function codeMail(to: string, code: string, language: AppLanguage): Mail {
  const { subject, use, unasked } = WORDING[language];
  return { to, subject, text: [`${subject}:`, code, use, unasked].join('\n\n') };
}
