export const en = {
  editTitle: 'Edit book',
  photoStays: 'Undone, except for the new cover photo.',
  field: {
    title: 'Title',
    authors: 'Authors',
    translators: 'Translators',
    isbn: 'ISBN',
    publisher: 'Publisher',
    year: 'Year',
    language: 'Language',
    pageCount: 'Pages',
    topics: 'Topics',
    tags: 'Tags',
  },
  /** Only for fields whose column goes by another name when matching an import. */
  column: {
    authors: 'Author',
    translators: 'Translator',
    year: 'Year published',
    pageCount: 'Page count',
  },
  hint: {
    authors: 'Put a comma between names.',
    tags: 'Put a comma between tags. Only you see them.',
  },
  otherLanguage: 'Other…',
  chooseTopics: 'Choose topics',
  error: {
    title: 'Enter the book’s title.',
    isbn: 'An ISBN has 10 or 13 digits.',
    otherBarcode: 'That barcode is not an ISBN. Look on the copyright page, or leave this empty.',
    year: 'Enter a year, such as 1998.',
    count: 'Enter a number, such as 320.',
    tooLong: 'This is too long. Shorten it a little.',
    unsavable: 'This holds a character that can’t be saved.',
  },
  doubtfulIsbn:
    'This ISBN doesn’t check out. Look for a typo; if it is printed that way, you can still save it.',
  duplicate: {
    title: 'You already own this edition',
    message: '{{title}}: {{place}}. You can still save this one as another copy.',
  },
  add: {
    destination: 'Add to',
    undecided: 'Choose a shelf now, or after saving',
    another: 'Save and add another',
    added: 'Added “{{title, short}}”',
    full: 'The free plan holds {{count}} books. Pro has room for all of yours.',
    seePro: 'See Pro',
  },
};

export const tr: typeof en = {
  editTitle: 'Kitabı düzenle',
  photoStays: 'Yeni kapak fotoğrafı dışındakiler geri alındı.',
  field: {
    title: 'Kitap adı',
    authors: 'Yazarlar',
    translators: 'Çevirmenler',
    isbn: 'ISBN',
    publisher: 'Yayınevi',
    year: 'Yıl',
    language: 'Dil',
    pageCount: 'Sayfa sayısı',
    topics: 'Konular',
    tags: 'Etiketler',
  },
  column: {
    authors: 'Yazar',
    translators: 'Çevirmen',
    year: 'Basım yılı',
    pageCount: 'Sayfa sayısı',
  },
  hint: {
    authors: 'Adları virgülle ayır.',
    tags: 'Etiketleri virgülle ayır. Onları yalnızca sen görürsün.',
  },
  otherLanguage: 'Diğer…',
  chooseTopics: 'Konu seç',
  error: {
    title: 'Kitabın adını yaz.',
    isbn: 'ISBN 10 ya da 13 haneli olur.',
    otherBarcode: 'Bu barkod bir ISBN değil. Künye sayfasına bak ya da burayı boş bırak.',
    year: 'Bir yıl yaz, örneğin 1998.',
    count: 'Bir sayı yaz, örneğin 320.',
    tooLong: 'Bu çok uzun. Biraz kısalt.',
    unsavable: 'Burada kaydedilemeyen bir karakter var.',
  },
  doubtfulIsbn:
    'Bu ISBN doğrulanamadı. Rakamları kontrol et; kitapta böyle basılmışsa yine de kaydedebilirsin.',
  duplicate: {
    title: 'Bu baskı sende zaten var',
    message: '{{title}}: {{place}}. Bunu yine de ayrı bir nüsha olarak kaydedebilirsin.',
  },
  add: {
    destination: 'Ekleneceği yer',
    undecided: 'Rafı şimdi ya da sonra seçebilirsin',
    another: 'Kaydet, yenisini ekle',
    added: '“{{title, short}}” eklendi',
    full: 'Ücretsiz plana {{count}} kitap sığar. Pro’da hepsine yer var.',
    seePro: 'Pro’yu incele',
  },
};
