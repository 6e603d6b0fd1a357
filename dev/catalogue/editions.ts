import { withCheckDigit } from '@rafta/logic/isbn';
import { REAL_TITLES, type RealTitle } from '../demo/titles';

export interface SampleEdition extends RealTitle {
  isbn: string;
  publisher: string;
  translator?: string;
  originalTitle?: string;
}

/** Printed editions, so that scanning these very books works. */
const PRINTED = `
  9789753638029 | tr | Kürk Mantolu Madonna | Sabahattin Ali | Yapı Kredi Yayınları | 1998 | 160
  9789754700114 | tr | Tutunamayanlar | Oğuz Atay | İletişim Yayınları | 1984 | 724
  9789750718533 | tr | 1984 | George Orwell | Can Yayınları | 2000 | 352 | Celâl Üster
  9780451524935 | en | 1984 | George Orwell | Signet Classics | 1961 | 328
  9780140449136 | en | Crime and Punishment | Fyodor Dostoyevsky | Penguin Classics | 2003 | 720 | David McDuff
  9780141439518 | en | Pride and Prejudice | Jane Austen | Penguin Classics | 2003 | 480
  9780141441146 | en | Jane Eyre | Charlotte Brontë | Penguin Classics | 2006 | 624
  9780141439471 | en | Frankenstein | Mary Shelley | Penguin Classics | 2003 | 352`;

export const PRINTED_EDITIONS = PRINTED.trim()
  .split('\n')
  .map((line): SampleEdition => {
    const [isbn = '', language, title = '', author = '', publisher = '', year, pages, translator] =
      line.trim().split(' | ');
    return {
      isbn,
      title,
      authors: [author],
      translator,
      publisher,
      year: Number(year),
      pageCount: Number(pages),
      language: language === 'tr' ? 'tr' : 'en',
      topics: ['fiction', 'classics'],
    };
  });

const IN_ENGLISH: Record<string, string> = {
  'Suç ve Ceza': 'Crime and Punishment',
  'Küçük Prens': 'The Little Prince',
  Dönüşüm: 'The Metamorphosis',
};

/** The other works are real too, but their publishers are made up, and no book is numbered 979-9. */
export const SAMPLE_EDITIONS: SampleEdition[] = [
  ...PRINTED_EDITIONS,
  ...REAL_TITLES.filter(
    ({ title }) => !PRINTED_EDITIONS.some((printed) => printed.title === title),
  ).map((work, place) => ({
    ...work,
    isbn: withCheckDigit(`9799${String(place).padStart(8, '0')}`),
    publisher: work.language === 'tr' ? 'Örnek Yayınları' : 'Sample Press',
    originalTitle: IN_ENGLISH[work.title],
  })),
];
