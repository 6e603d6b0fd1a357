import { LIMITS, type AppLanguage } from '@rafta/types';
import type { Mail } from '../../platform/context';

const WORDING: Record<AppLanguage, Record<'subject' | 'lead' | 'use' | 'unasked', string>> = {
  en: {
    subject: 'Your Rafta sign-in code',
    lead: 'Enter this code in Rafta to open your library:',
    use: `It works once, for the next ${LIMITS.codeMinutes} minutes. Don’t share it with anyone.`,
    unasked: 'If you didn’t ask for it, you can ignore this e-mail.',
  },
  tr: {
    subject: 'Rafta giriş kodun',
    lead: 'Kütüphaneni açmak için bu kodu Rafta’ya gir:',
    use: `Bu kod ${LIMITS.codeMinutes} dakika geçerli ve tek kullanımlık. Kimseyle paylaşma.`,
    unasked: 'Kodu sen istemediysen bu e-postayı yok sayabilirsin.',
  },
};

export function codeMail(to: string, code: string, language: AppLanguage): Mail {
  const { subject, lead, use, unasked } = WORDING[language];
  return { to, subject, text: [lead, code, use, unasked].join('\n\n') };
}
