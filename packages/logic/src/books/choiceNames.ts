import type { Fields } from '@rafta/types';
import type { BookFieldWith } from './fields';
import type { Topic } from './topics';

export type ChoiceField = BookFieldWith<{ type: 'choice' }>;

type ChoiceNames = { [Name in ChoiceField]: Record<NonNullable<Fields<'book'>[Name]>, string> } & {
  topics: Record<Topic, string>;
};

const en: ChoiceNames = {
  format: { print: 'Print', ebook: 'E-book', audiobook: 'Audiobook' },
  ownership: {
    owned: 'Owned',
    borrowed: 'Borrowed',
    givenAway: 'Given away',
    sold: 'Sold',
    lost: 'Lost',
    neverOwned: 'Never owned',
  },
  binding: {
    paperback: 'Paperback',
    hardcover: 'Hardcover',
    leather: 'Leather',
    spiral: 'Spiral',
    other: 'Other',
  },
  condition: {
    new: 'New',
    likeNew: 'Like new',
    veryGood: 'Very good',
    good: 'Good',
    fair: 'Fair',
    poor: 'Poor',
  },
  topics: {
    fiction: 'Fiction',
    classics: 'Classics',
    shortStories: 'Short stories',
    poetry: 'Poetry',
    drama: 'Drama',
    essays: 'Essays',
    mystery: 'Crime and mystery',
    scienceFiction: 'Science fiction',
    fantasy: 'Fantasy',
    romance: 'Romance',
    comics: 'Comics',
    children: 'Children’s',
    biography: 'Biography and memoir',
    history: 'History',
    philosophy: 'Philosophy',
    psychology: 'Psychology',
    society: 'Society and politics',
    religion: 'Religion',
    science: 'Science',
    technology: 'Technology',
    business: 'Business and economics',
    selfHelp: 'Self-help',
    art: 'Art',
    travel: 'Travel',
    cooking: 'Food and cooking',
  },
};

const tr: ChoiceNames = {
  format: { print: 'Basılı', ebook: 'E-kitap', audiobook: 'Sesli kitap' },
  ownership: {
    owned: 'Benim',
    borrowed: 'Ödünç alındı',
    givenAway: 'Hediye edildi',
    sold: 'Satıldı',
    lost: 'Kayıp',
    neverOwned: 'Hiç benim olmadı',
  },
  binding: {
    paperback: 'Karton kapak',
    hardcover: 'Ciltli',
    leather: 'Deri cilt',
    spiral: 'Spiralli',
    other: 'Diğer',
  },
  condition: {
    new: 'Yeni',
    likeNew: 'Yeni gibi',
    veryGood: 'Çok iyi',
    good: 'İyi',
    fair: 'Orta',
    poor: 'Yıpranmış',
  },
  topics: {
    fiction: 'Roman',
    classics: 'Klasikler',
    shortStories: 'Öykü',
    poetry: 'Şiir',
    drama: 'Tiyatro',
    essays: 'Deneme',
    mystery: 'Polisiye',
    scienceFiction: 'Bilimkurgu',
    fantasy: 'Fantastik',
    romance: 'Aşk',
    comics: 'Çizgi roman',
    children: 'Çocuk',
    biography: 'Biyografi ve anı',
    history: 'Tarih',
    philosophy: 'Felsefe',
    psychology: 'Psikoloji',
    society: 'Toplum ve siyaset',
    religion: 'Din',
    science: 'Bilim',
    technology: 'Teknoloji',
    business: 'İş ve ekonomi',
    selfHelp: 'Kişisel gelişim',
    art: 'Sanat',
    travel: 'Gezi',
    cooking: 'Yemek',
  },
};

/** Screens show these and exported tables hold them, so an import must go on knowing a name that changes. */
export const CHOICE_NAMES = { en, tr };
