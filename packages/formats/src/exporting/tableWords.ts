// Part of the file's format: the importer knows each of these words. The headers of a book's own
// details are in BOOK_FIELDS.

const en = {
  separator: ',',
  yes: 'Yes',
  owner: 'Belongs to',
  places: { backRow: 'back row', pile: 'Pile', box: 'Box' },
  statuses: { want: 'To read', reading: 'Reading', finished: 'Finished', paused: 'Paused' },
  headers: {
    room: 'Room',
    bookcase: 'Bookcase',
    shelf: 'Shelf',
    status: 'Status',
    currentPage: 'Current page',
    stars: 'Stars',
    finishedOn: 'Date finished',
    reads: 'Reading history',
    review: 'Review',
    notes: 'Notes',
  },
};

const tr: typeof en = {
  separator: ';',
  yes: 'Evet',
  owner: 'Kime ait',
  places: { backRow: 'arka sıra', pile: 'Yığın', box: 'Koli' },
  statuses: { want: 'Okunacak', reading: 'Okunuyor', finished: 'Okundu', paused: 'Ara verildi' },
  headers: {
    room: 'Oda',
    bookcase: 'Kitaplık',
    shelf: 'Raf',
    status: 'Durum',
    currentPage: 'Kaldığım sayfa',
    stars: 'Puan',
    finishedOn: 'Bitiş tarihi',
    reads: 'Okuma geçmişi',
    review: 'Yorum',
    notes: 'Notlar',
  },
};

export const TABLE_WORDS = { en, tr };
export type OtherColumn = keyof typeof en.headers;
