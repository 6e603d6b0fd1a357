import { LIBRARIAN_LIMITS, LIMITS } from '@rafta/types';

const BOOKS = LIMITS.freeBooks;
const USES = LIBRARIAN_LIMITS.uses;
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
    free: `Your first ${BOOKS} books are open. Any others are kept, read-only.`,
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
    librarian: { title: `${USES.day} librarian uses a day`, free: `Free: ${USES.month} a month` },
  },
  offers: {
    title: 'Plans',
    monthly: {
      title: 'Monthly',
      terms: 'Renews every month until you cancel',
      price: '{{price}} a month',
      buy: 'Subscribe by the month',
    },
    yearly: {
      title: 'Yearly',
      terms: 'Renews every year until you cancel',
      price: '{{price}} a year',
      buy: 'Subscribe by the year',
    },
    lifetime: {
      title: 'Lifetime',
      terms: 'One payment that never renews',
      price: '{{price}} for life',
      buy: 'Buy once',
    },
  },
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  cancelling: {
    pro_sub:
      'Cancel any time in your store account; Pro lasts to the end of the period. Buying Lifetime doesn’t cancel it for you.',
    pro_life: 'If you also have a subscription, cancel it in your store account.',
  },
  outcomes: {
    purchased: 'Welcome to Pro',
    alreadyPro: 'You already have Pro, so nothing more was charged.',
    restored: 'Your purchase is restored',
    cancelled: 'Purchase cancelled. Nothing was charged.',
    pending: 'The store is waiting for payment or approval. Pro opens by itself once it’s through.',
    nothingToRestore: 'This store account has no active purchase. Your plan is unchanged.',
  },
  ending: {
    title_one: 'Your trial ends within a day',
    title_other: 'Your trial ends within {{count}} days',
    locking_one: '{{count, number}} of your books will become read-only.',
    locking_other: '{{count, number}} of your books will become read-only.',
    seePlans: 'See the plans',
    later: 'Not now',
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
    free: `İlk ${BOOKS} kitabın açık. Fazlası salt okunur olarak saklanır.`,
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
    books: { title: 'Sınırsız kitap', free: `Ücretsiz planda ilk ${BOOKS} kitap` },
    room: { title: 'Kütüphanende 3B gezinti', free: 'Ücretsiz planda oda görünümü' },
    librarian: {
      title: `Günde ${USES.day} kütüphaneci hakkı`,
      free: `Ücretsiz planda ayda ${USES.month} hak`,
    },
  },
  offers: {
    title: 'Planlar',
    monthly: {
      title: 'Aylık',
      terms: 'İptal edene kadar her ay yenilenir',
      price: 'Ayda {{price}}',
      buy: 'Aylık abone ol',
    },
    yearly: {
      title: 'Yıllık',
      terms: 'İptal edene kadar her yıl yenilenir',
      price: 'Yılda {{price}}',
      buy: 'Yıllık abone ol',
    },
    lifetime: {
      title: 'Ömür boyu',
      terms: 'Tek ödeme; hiç yenilenmez',
      price: 'Ömür boyu {{price}}',
      buy: 'Tek seferde satın al',
    },
  },
  restore: 'Satın almaları geri yükle',
  manage: 'Aboneliği yönet',
  cancelling: {
    pro_sub:
      'Mağaza hesabından istediğin zaman iptal edebilirsin; Pro dönem sonuna kadar sürer. Ömür boyu planı almak aboneliği iptal etmez.',
    pro_life: 'Ayrıca bir aboneliğin varsa mağaza hesabından iptal et.',
  },
  outcomes: {
    purchased: 'Pro’ya hoş geldin',
    alreadyPro: 'Zaten Pro üyesisin; yeniden ücret alınmadı.',
    restored: 'Satın alman geri yüklendi',
    cancelled: 'Satın almadan vazgeçtin. Ücret alınmadı.',
    pending: 'Mağaza ödeme ya da onay bekliyor. Tamamlanınca Pro kendiliğinden açılır.',
    nothingToRestore: 'Bu mağaza hesabında geçerli bir satın alma yok. Planın değişmedi.',
  },
  ending: {
    title_one: 'Denemen bir gün içinde bitiyor',
    title_other: 'Denemen {{count}} gün içinde bitiyor',
    locking_one: '{{count, number}} kitabın salt okunur olacak.',
    locking_other: '{{count, number}} kitabın salt okunur olacak.',
    seePlans: 'Planları gör',
    later: 'Şimdi değil',
  },
  unavailable: 'Rafta’nın bu sürümünde satın alma yapılamıyor.',
  neverDeleted: `Pro olmadan da hiçbir şey silinmez: ilk ${BOOKS} kitabından sonrakileri yine bulabilir ve görüntüleyebilirsin.`,
};
