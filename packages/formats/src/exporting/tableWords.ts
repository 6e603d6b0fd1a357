// Part of the file's format: the importer knows each of these words.

const en = {
  separator: ',',
  statuses: { want: 'To read', reading: 'Reading', finished: 'Finished', paused: 'Paused' },
  headers: {
    title: 'Title',
    authors: 'Authors',
    translators: 'Translators',
    isbn: 'ISBN',
    publisher: 'Publisher',
    year: 'Year',
    language: 'Language',
    pageCount: 'Pages',
    room: 'Room',
    bookcase: 'Bookcase',
    shelf: 'Shelf',
    status: 'Status',
    currentPage: 'Current page',
    stars: 'Stars',
    finishedOn: 'Date finished',
    reads: 'Reading history',
    tags: 'Tags',
    review: 'Review',
    notes: 'Notes',
  },
};

const tr: typeof en = {
  separator: ';',
  statuses: { want: 'Okunacak', reading: 'Okunuyor', finished: 'Okundu', paused: 'Ara verildi' },
  headers: {
    title: 'Kitap adı',
    authors: 'Yazar',
    translators: 'Çevirmen',
    isbn: 'ISBN',
    publisher: 'Yayınevi',
    year: 'Basım yılı',
    language: 'Dil',
    pageCount: 'Sayfa sayısı',
    room: 'Oda',
    bookcase: 'Kitaplık',
    shelf: 'Raf',
    status: 'Durum',
    currentPage: 'Kaldığım sayfa',
    stars: 'Puan',
    finishedOn: 'Bitiş tarihi',
    reads: 'Okuma geçmişi',
    tags: 'Etiketler',
    review: 'Yorum',
    notes: 'Notlar',
  },
};

export const TABLE_WORDS = { en, tr };
export type TableColumn = keyof typeof en.headers;
