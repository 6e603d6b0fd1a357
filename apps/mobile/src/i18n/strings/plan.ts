import { LIMITS } from '@rafta/types';

const BOOKS = LIMITS.freeBooks;
const DAYS = LIMITS.trialHours / 24;

export const en = {
  title: 'Rafta Pro',
  current: 'Your plan',
  name: {
    free: 'Free',
    trial_one: 'Trial, {{count}} day left',
    trial_other: 'Trial, {{count}} days left',
    pro_sub: 'Pro',
    pro_life: 'Pro for life',
  },
  summary: {
    free: `Your first ${BOOKS} books are open. The rest are kept, read-only.`,
    trial: `Nothing is charged when it ends. Your first ${BOOKS} books stay open.`,
    pro_sub: 'Active until {{date}}.',
    pro_life: 'Yours for good, with nothing to renew.',
  },
  trialTerms: {
    title: `${DAYS} days of Pro, free`,
    text: `Nothing is charged when the trial ends. Without Pro, the first ${BOOKS} books that you added stay open; the rest become read-only and are never deleted.`,
  },
  headline: 'Room for every book you own',
  benefits: {
    books: { title: 'Unlimited books', free: `Free: your first ${BOOKS} books` },
    room: { title: 'Walk through your library in 3D', free: 'Free: the room view' },
    librarian: { title: '30 librarian uses a day', free: 'Free: 10 a month' },
  },
  offers: {
    title: 'Plans',
    monthly: { title: 'Monthly', terms: 'Renews every month until you cancel' },
    yearly: { title: 'Yearly', terms: 'Renews every year until you cancel' },
    lifetime: { title: 'Lifetime', terms: 'One payment that never renews' },
  },
  unavailable: 'Purchases are unavailable in this version of Rafta.',
  neverDeleted: `Without Pro nothing is deleted: books after your first ${BOOKS} can still be found and viewed.`,
};

export const tr: typeof en = {
  title: 'Rafta Pro',
  current: 'Planın',
  name: {
    free: 'Ücretsiz',
    trial_one: 'Deneme, {{count}} gün kaldı',
    trial_other: 'Deneme, {{count}} gün kaldı',
    pro_sub: 'Pro',
    pro_life: 'Ömür boyu Pro',
  },
  summary: {
    free: `İlk ${BOOKS} kitabın açık. Diğerleri salt okunur olarak saklanıyor.`,
    trial: `Bitince ücret alınmaz. İlk ${BOOKS} kitabın açık kalır.`,
    pro_sub: '{{date}} tarihine kadar geçerli.',
    pro_life: 'Hep senin; yenilemen gerekmez.',
  },
  trialTerms: {
    title: `${DAYS} gün ücretsiz Pro`,
    text: `Deneme bitince ücret alınmaz. Pro olmadan, eklediğin ilk ${BOOKS} kitap açık kalır; diğerleri salt okunur olur ve asla silinmez.`,
  },
  headline: 'Evindeki her kitaba yetecek kadar yer',
  benefits: {
    books: { title: 'Sınırsız kitap', free: `Ücretsiz planda ilk ${BOOKS} kitabın` },
    room: { title: 'Kütüphanende 3B gezinti', free: 'Ücretsiz planda oda görünümü' },
    librarian: { title: 'Günde 30 kütüphaneci hakkı', free: 'Ücretsiz planda ayda 10' },
  },
  offers: {
    title: 'Planlar',
    monthly: { title: 'Aylık', terms: 'İptal edene kadar her ay yenilenir' },
    yearly: { title: 'Yıllık', terms: 'İptal edene kadar her yıl yenilenir' },
    lifetime: { title: 'Ömür boyu', terms: 'Tek ödeme; hiç yenilenmez' },
  },
  unavailable: 'Rafta’nın bu sürümünde satın alma yapılamıyor.',
  neverDeleted: `Pro olmadan da hiçbir şey silinmez: ilk ${BOOKS} kitabından sonrakileri yine bulabilir ve görüntüleyebilirsin.`,
};
