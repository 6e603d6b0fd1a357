export const en = {
  offer: 'Fill in from a photo',
  offerHint: 'Of the title page or the copyright page',
  reading: { details: 'Reading the page…', isbn: 'Looking for the ISBN…' },
  filled_one: '{{count, number}} field filled in',
  filled_other: '{{count, number}} fields filled in',
  nothingFilled: 'Nothing filled in yet',
  toCheck_one: 'Check the marked one',
  toCheck_other: 'Check the {{count, number}} marked ones',
  doubtful: 'Check against the book',
  another: 'Another page',
  clear: 'Clear what the photo filled in',
  lines: {
    open: 'Pick lines',
    title: 'Lines in the photo',
    hint: 'Tap a line, then the field that it belongs in.',
    useAs: 'Use this line as',
    add: { title: 'Add to title', authors: 'Add to authors', translators: 'Add to translators' },
  },
  advice: {
    dark: 'The photo is too dark to read. Move nearer a lamp or a window, and keep your shadow off the page.',
    blurred:
      'The photo is blurred. Lay the book flat, hold the phone still, and let it focus first.',
    textless:
      'No text was found in the photo. Fill the frame with the printed part, and hold the phone square to it.',
    failed: 'The text reader didn’t start. Try again, or type the details in.',
  },
  lacks: {
    details:
      'This page says little about the book. Try the title page or its back, or pick the lines yourself.',
    isbn: 'No barcode or valid ISBN could be read. Move closer to the number, or type it. Older books have none.',
  },
};

export const tr: typeof en = {
  offer: 'Fotoğraftan doldur',
  offerHint: 'İç kapağı ya da künye sayfasını çek',
  reading: { details: 'Sayfa okunuyor…', isbn: 'ISBN aranıyor…' },
  filled_one: '{{count, number}} alan dolduruldu',
  filled_other: '{{count, number}} alan dolduruldu',
  nothingFilled: 'Henüz bir alan doldurulmadı',
  toCheck_one: 'İşaretli alanı kontrol et',
  toCheck_other: 'İşaretli {{count, number}} alanı kontrol et',
  doubtful: 'Kitapla karşılaştır',
  another: 'Başka sayfa',
  clear: 'Fotoğraftan gelenleri temizle',
  lines: {
    open: 'Satır seç',
    title: 'Fotoğraftaki satırlar',
    hint: 'Bir satıra, sonra da ait olduğu alana dokun.',
    useAs: 'Bu satırın gireceği alan',
    add: { title: 'Kitap adına ekle', authors: 'Yazarlara ekle', translators: 'Çevirmenlere ekle' },
  },
  advice: {
    dark: 'Fotoğraf okunamayacak kadar karanlık. Lambaya ya da pencereye yaklaş; gölgen sayfaya düşmesin.',
    blurred: 'Fotoğraf bulanık. Kitabı düz bir yere koy, telefonu sabit tut ve netlemesini bekle.',
    textless: 'Fotoğrafta yazı bulunamadı. Yazılı bölümü yakından ve tam karşıdan çek.',
    failed: 'Metin okuyucu başlatılamadı. Yeniden dene ya da bilgileri elle yaz.',
  },
  lacks: {
    details:
      'Bu sayfada kitapla ilgili pek bilgi yok. İç kapağı ya da künyeyi dene; satırları kendin de seçebilirsin.',
    isbn: 'Barkod ya da geçerli bir ISBN okunamadı. Numarayı daha yakından çek ya da elle yaz. Eski kitaplarda ISBN olmaz.',
  },
};
