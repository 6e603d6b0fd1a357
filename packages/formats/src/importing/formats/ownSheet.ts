import { BOOK_COLUMNS, BOOK_FIELDS } from '@rafta/logic/books';
import { mapValues, pick } from 'es-toolkit';
import type { Field, Format, OtherField } from './format';

/** The headers that people give their own lists. The table that Rafta exports is one of those. */
const USUAL_HEADERS: Record<Exclude<OtherField, 'kept'>, string> & Partial<Record<Field, string>> =
  {
    subtitle: 'Subtitle, Alt başlık',
    surname:
      'Surname, Author surname, Author last name, Author last, Last name, Soyad, Soyadı, Yazar soyadı, Yazarın soyadı',
    coauthors:
      'Co-author, Co-authors, Second author, Other authors, Author 2, Author 3, Yazar 2, Yazar 3, İkinci yazar, Diğer yazarlar',
    status:
      'Status, Read, Read status, Reading status, Durum, Durumu, Okuma durumu, Okunma durumu, Okundu, Okundu mu, Okudum, Okudum mu',
    currentPage: 'Current page, Kaldığım sayfa, Kalınan sayfa',
    stars:
      'Stars, Rating, My rating, Star rating, Score, Puan, Puanı, Puanım, Verdiğim puan, Yıldız',
    startedOn:
      'Started, Date started, Start date, Başlama, Başlangıç, Başlama tarihi, Başladığım tarih, Başlangıç tarihi',
    finishedOn:
      'Finished, Date read, Last date read, Read date, Date finished, Date completed, Year read, Finish date, End date, Bitiş, Bitiş tarihi, Bitirme tarihi, Bitirdiğim tarih, Okuma tarihi, Okunma tarihi, Okunduğu tarih, Okuduğum tarih, Okuma yılı, Okuduğum yıl',
    reads: 'Reading history, Dates read, Okuma geçmişi',
    readCount: 'Read count, Times read, Okuma sayısı',
    review:
      'Review, My review, Thoughts, My thoughts, Düşüncelerim, Yorum, Yorumum, Yorumlar, İnceleme, Değerlendirme',
    notes: 'Note, Notes, Private notes, Comment, Comments, Not, Notlar, Notlarım, Açıklama',
    room: 'Room, Oda, Oda adı, Hangi oda',
    bookcase: 'Bookcase, Bookshelf, Kitaplık, Kitaplık adı, Kitaplık no, Dolap, Dolap no',
    shelf: 'Shelf, Shelf no, Shelf number, Raf, Raf adı, Raf no, Raf numarası',
    shelfRow: 'Front or back, Front/back, Ön/arka',
    box: 'Box, Box no, Box number, Koli, Koli no, Kutu, Kutu no',
    place:
      'Location, Physical location, Shelf location, Konum, Konumu, Raf yeri, Yer, Yeri, Bulunduğu yer',
    owned: 'Owned, Own, Owned copies, Bende, Bende var, Bende var mı',
    copies: 'Copies, Quantity, Adet, Kopya, Kopya sayısı',
    seriesNumber:
      'Series number, Series no, Series index, Volume, Cilt no, Number in series, Seri sırası, Dizi no, Dizi sırası',
    currency: 'Currency, Para birimi, Döviz',
    lentTo:
      'Lent to, Loaned to, On loan to, Borrower, Borrowed by, Kimde, Ödünç alan, Ödünç verilen, Ödünç verilen kişi, Kime verildi',
    lentOn:
      'Lent on, Date lent, Date loaned, Loan date, Ödünç tarihi, Ödünç verme tarihi, Veriliş tarihi',
    dueOn: 'Due, Due date, Son iade tarihi, Son teslim tarihi',
    returned: 'Returned, Date returned, İade edildi, İade edildiği tarih',
    borrowedFrom: 'Borrowed from, Kimden ödünç alındı',
    contributors: 'Contributors, Additional authors, Katkıda bulunanlar',
    collections: 'Shelves, Bookshelves, Collections',
    stoppedOn: 'Date stopped, Date abandoned, Bırakma tarihi',
    addedOn:
      'Date added, Added, Added on, Added date, Entry date, Eklenme tarihi, Ekleme tarihi, Kayıt tarihi',
  };

const DETAIL_HEADERS = mapValues(pick(BOOK_FIELDS, BOOK_COLUMNS), ({ column }) =>
  [column.en, column.tr, column.aliases].filter(Boolean).join(', '),
);

const headers = mapValues({ ...DETAIL_HEADERS, ...USUAL_HEADERS }, (list) => list?.split(', '));

export const OWN_SHEET: Format = { app: null, marks: [], names: 'any', headers };

export const RAFTA_TABLE: Format = {
  app: 'Rafta',
  marks: [
    'Reading history + Bookcase',
    'Okuma geçmişi + Kitaplık',
    'Copy note + Reference book',
    'Nüsha notu + Başvuru kitabı',
  ],
  names: 'typed',
  headers,
};
