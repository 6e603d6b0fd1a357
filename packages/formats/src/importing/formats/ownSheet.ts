import { mapValues } from 'es-toolkit';
import type { Format, MatchableField } from './format';

/** The headers that people give their own lists. The table that Rafta exports is one of those. */
const USUAL_HEADERS: Record<MatchableField, string> = {
  title:
    'Title, Book, Books, Book title, Book name, Kitap, Kitaplar, Kitap adı, Kitabın adı, Kitap ismi, Kitabın ismi, Kitap başlığı, Eser, Eser adı, Eser ismi, Eserin adı, Başlık',
  subtitle: 'Subtitle, Alt başlık',
  authors:
    'Author, Authors, Author name, Author first name, Author first, First name, Writer, Yazar, Yazarı, Yazarlar, Yazar adı, Yazarın adı, Yazar ismi, Yazar adı soyadı, Yazarın adı soyadı, Kitabın yazarı, Müellif',
  surname:
    'Surname, Author surname, Author last name, Author last, Last name, Soyad, Soyadı, Yazar soyadı, Yazarın soyadı',
  translators:
    'Translator, Translators, Translated by, Çevirmen, Çevirmeni, Çevirmenler, Çeviren, Çeviri, Mütercim',
  isbn: 'ISBN, ISBN10, ISBN13, ISBN no, ISBN numarası, EAN, Barcode, Barkod, Barkod no',
  publisher: 'Publisher, Yayınevi, Yayınevi adı, Yayıncı, Yayın, Yayınları',
  year: 'Year, Published, Year published, Publication year, Pub year, Date published, Publication date, Yıl, Yılı, Basım yılı, Basım yeri ve yılı, Baskı yılı, Yayın yılı, Yayım yılı, Basım tarihi, Yayın tarihi',
  language: 'Language, Languages, Dil, Dili, Yayın dili',
  pageCount:
    'Pages, Page count, Number of pages, No of pages, # of pages, Total pages, Sayfa, Sayfa sayısı, Sayfa say, Toplam sayfa, Sayfa adedi',
  status:
    'Status, Read, Read status, Reading status, Durum, Durumu, Okuma durumu, Okunma durumu, Okundu, Okundu mu, Okudum, Okudum mu',
  currentPage: 'Current page, Kaldığım sayfa, Kalınan sayfa',
  stars: 'Stars, Rating, My rating, Star rating, Score, Puan, Puanı, Puanım, Verdiğim puan, Yıldız',
  startedOn:
    'Started, Date started, Start date, Başlama, Başlangıç, Başlama tarihi, Başladığım tarih, Başlangıç tarihi',
  finishedOn:
    'Finished, Date read, Read date, Date finished, Date completed, Year read, Finish date, End date, Bitiş, Bitiş tarihi, Bitirme tarihi, Bitirdiğim tarih, Okuma tarihi, Okunma tarihi, Okunduğu tarih, Okuduğum tarih, Okuma yılı, Okuduğum yıl',
  reads: 'Reading history, Dates read, Okuma geçmişi',
  readCount: 'Read count, Times read, Okuma sayısı',
  review:
    'Review, My review, Thoughts, My thoughts, Düşüncelerim, Yorum, Yorumum, Yorumlar, İnceleme, Değerlendirme',
  notes: 'Note, Notes, Private notes, Comment, Comments, Not, Notlar, Notlarım, Açıklama',
  tags: 'Tag, Tags, Genre, Genres, Category, Etiket, Etiketler, Tür, Türü, Kitap türü, Kategori, Konu',
  room: 'Room, Oda, Oda adı, Hangi oda',
  bookcase: 'Bookcase, Bookshelf, Kitaplık, Kitaplık adı, Kitaplık no, Dolap, Dolap no',
  shelf: 'Shelf, Shelf no, Shelf number, Raf, Raf adı, Raf no, Raf numarası',
  place: 'Location, Konum, Yer, Yeri, Bulunduğu yer',
  owned: 'Owned, Own, Bende, Bende var, Bende var mı',
  copies: 'Copies, Quantity, Adet, Kopya, Kopya sayısı',
};

const headers = mapValues(USUAL_HEADERS, (list) => list.split(', '));

export const OWN_SHEET: Format = { app: null, marks: [], names: 'any', headers };

export const RAFTA_TABLES: readonly Format[] = [
  ['Reading history', 'Bookcase'],
  ['Okuma geçmişi', 'Kitaplık'],
].map((marks) => ({ app: 'Rafta', marks, names: 'typed', headers }));
