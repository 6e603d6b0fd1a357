import { LIMITS, type AppLanguage } from '@rafta/types';
import type { CodePurpose } from '@rafta/types/endpoints/account';
import type { Mail } from '../../platform/context';

const en = {
  sign_in: {
    subject: 'Your Rafta sign-in code',
    lead: 'Enter this code in Rafta to open your library:',
  },
  deletion: {
    subject: 'Your code to delete your Rafta account',
    lead: 'Entering this code on the deletion page deletes your Rafta account and your whole library for good:',
  },
  use: `It works once, for the next ${LIMITS.codeMinutes} minutes. Don’t share it with anyone.`,
  unasked: 'If you didn’t ask for it, you can ignore this e-mail.',
};

const tr: typeof en = {
  sign_in: { subject: 'Rafta giriş kodun', lead: 'Kütüphaneni açmak için bu kodu Rafta’ya gir:' },
  deletion: {
    subject: 'Rafta hesabını silme kodun',
    lead: 'Bu kodu hesap silme sayfasına girersen Rafta hesabın ve bütün kütüphanen kalıcı olarak silinir:',
  },
  use: `Bu kod ${LIMITS.codeMinutes} dakika geçerli ve tek kullanımlık. Kimseyle paylaşma.`,
  unasked: 'Kodu sen istemediysen bu e-postayı yok sayabilirsin.',
};

export function codeMail(
  to: string,
  code: string,
  language: AppLanguage,
  purpose: CodePurpose,
): Mail {
  const words = { en, tr }[language];
  const { subject, lead } = words[purpose];
  return { to, subject, text: [lead, code, words.use, words.unasked].join('\n\n') };
}
