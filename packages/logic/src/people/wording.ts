import type { AppLanguage } from '@rafta/types';
import type { ReportReason } from '@rafta/types/endpoints/moderation';
import type { InboxNotice } from '@rafta/types/endpoints/notices';

type Event = Pick<InboxNotice, 'kind' | 'from' | 'bookTitle'>;
type Wording = Record<Event['kind'], (who: string, book: string) => string>;

// Here rather than among the app's strings, since the server words each push the same way.
const WORDING: Record<AppLanguage, Wording> = {
  en: {
    follow_requested: (who) => `${who} asked to follow you.`,
    follow_accepted: (who) => `${who} accepted your follow request.`,
    loan_offered: (who, book) => `${who} lent you “${book}”.`,
    loan_accepted: (who, book) => `${who} confirmed borrowing “${book}”.`,
    loan_declined: (who, book) => `${who} says they don’t have “${book}”.`,
    loan_returned: (who, book) => `${who} marked “${book}” as returned.`,
    loan_changed: (who, book) => `${who} changed the dates of your loan of “${book}”.`,
    loan_removed: (who, book) => `${who} no longer lists “${book}” as lent to you.`,
    household_joined: (who) => `${who || 'A reader'} joined your household.`,
    household_left: (who) => `${who || 'A reader'} is no longer in your household.`,
    household_removed: () => 'You are no longer in the household. Your books kept their places.',
    nickname_hidden: () => 'A moderator removed your nickname. You can choose a new one.',
    circle_hidden: () => 'A moderator removed your circle’s name. You can choose a new one.',
    suspended: () => 'A moderator suspended your nickname. Your library is untouched.',
    restored: () => 'Your nickname is back in the community.',
  },
  tr: {
    follow_requested: (who) => `${who} seni takip etmek istiyor.`,
    follow_accepted: (who) => `${who} takip isteğini kabul etti.`,
    loan_offered: (who, book) => `${who} sana “${book}” kitabını ödünç verdi.`,
    loan_accepted: (who, book) => `${who}, “${book}” kitabını aldığını onayladı.`,
    loan_declined: (who, book) => `${who}, “${book}” kitabının kendisinde olmadığını söylüyor.`,
    loan_returned: (who, book) => `${who}, “${book}” kitabını iade edildi olarak işaretledi.`,
    loan_changed: (who, book) => `${who}, “${book}” kitabının ödünç tarihlerini değiştirdi.`,
    loan_removed: (who, book) => `${who}, sana verdiği “${book}” kitabının ödünç kaydını kaldırdı.`,
    household_joined: (who) => `${who || 'Bir okur'} hanene katıldı.`,
    household_left: (who) => `${who || 'Bir okur'} artık hanende değil.`,
    household_removed: () => 'Artık hanede değilsin. Kitapların yerli yerinde duruyor.',
    nickname_hidden: () => 'Bir moderatör takma adını kaldırdı. Yeni bir ad seçebilirsin.',
    circle_hidden: () => 'Bir moderatör çevrenin adını kaldırdı. Yeni bir ad seçebilirsin.',
    suspended: () => 'Bir moderatör takma adını askıya aldı. Kütüphanen olduğu gibi duruyor.',
    restored: () => 'Takma adın yeniden toplulukta.',
  },
};

export const noticeText = ({ kind, from, bookTitle }: Event, language: AppLanguage): string =>
  WORDING[language][kind](from?.nickname ?? '', bookTitle ?? '');

/** The path of the screen where a notice is acted on. */
export function noticePath({ kind, from }: Event): string {
  if (kind.startsWith('loan')) return 'loans';
  if (kind === 'nickname_hidden') return 'me?edit=nickname';
  if (kind.startsWith('household')) return 'household';
  if (kind === 'circle_hidden') return 'circles';
  return from ? `readers/${from.id}` : 'rules';
}

/** A moderator reads the very words that the reporter chose. */
export const REASON_NAMES: Record<AppLanguage, Record<ReportReason, string>> = {
  en: {
    offensive: 'Offensive',
    harassment: 'Harassment',
    impersonation: 'Impersonation',
    childSafety: 'Child safety',
    spam: 'Spam',
    spoiler: 'Spoiler',
    wrong: 'Wrong or made up',
    other: 'Something else',
  },
  tr: {
    offensive: 'Saldırgan içerik',
    harassment: 'Taciz',
    impersonation: 'Başkasını taklit',
    childSafety: 'Çocuk güvenliği',
    spam: 'Reklam',
    spoiler: 'Sürprizbozan',
    wrong: 'Yanlış ya da uydurma',
    other: 'Başka bir şey',
  },
};
