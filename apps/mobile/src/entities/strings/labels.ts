export const en = {
  menu: 'QR labels…',
  title: 'QR labels',
  places: 'Print a label for',
  names: 'Print names',
  namesHint: 'A label shows no book, room or owner. Its code works only in your library.',
  paper: 'A4, 14 labels a sheet (99.1 × 38.1 mm). Print at actual size.',
  make_one: 'Make a PDF of {{count, number}} label',
  make_other: 'Make a PDF of {{count, number}} labels',
  file: 'Rafta labels',
  failed: 'The PDF couldn’t be made. Try again.',
  emptyTitle: 'Nothing to label',
  empty: 'Add a bookcase or a box to this room first.',
  scan: 'Scan a label',
  scanToOpen: 'Point the camera at the label of a box or a shelf to see its books.',
  scanToPick: 'Point the camera at the label of the box or shelf that the books go to.',
  noCamera: 'Rafta can’t use the camera. Choose a photo of the label.',
  photo: 'Scan from a photo',
  notALabel: 'No Rafta label was found there.',
  chosen: 'Books now go to {{name}}',
  openTrash: 'Open Recently deleted',
  trashed: {
    title: 'This box or shelf was deleted',
    message: 'Restore it from Recently deleted, and its label works again.',
  },
  deleted: {
    title: 'This box or shelf was deleted for good',
    message: 'Any books that it held went to Unplaced.',
  },
  unknown: {
    title: 'This label isn’t from your library',
    message:
      'It is someone else’s, or its box is long gone. If you have just made it on another device, let both sync.',
  },
};

export const tr: typeof en = {
  menu: 'QR etiketleri…',
  title: 'QR etiketleri',
  places: 'Etiketi basılacaklar',
  names: 'Adları da bas',
  namesHint:
    'Etikette kitap, oda ya da sahip bilgisi yoktur. Kodu yalnızca senin kütüphanende çalışır.',
  paper: 'A4, sayfada 14 etiket (99,1 × 38,1 mm). Gerçek boyutta yazdır.',
  make_one: '{{count, number}} etiketlik PDF oluştur',
  make_other: '{{count, number}} etiketlik PDF oluştur',
  file: 'Rafta etiketleri',
  failed: 'PDF oluşturulamadı. Yeniden dene.',
  emptyTitle: 'Etiketlenecek bir şey yok',
  empty: 'Önce bu odaya bir kitaplık ya da koli ekle.',
  scan: 'Etiket tara',
  scanToOpen: 'Kitaplarını görmek için kamerayı kolinin ya da rafın etiketine tut.',
  scanToPick: 'Kamerayı kitapların gideceği kolinin ya da rafın etiketine tut.',
  noCamera: 'Rafta kamerayı kullanamıyor. Etiketin fotoğrafını seç.',
  photo: 'Fotoğraftan tara',
  notALabel: 'Burada bir Rafta etiketi bulunamadı.',
  chosen: 'Kitapların yeni yeri: {{name}}',
  openTrash: 'Son silinenleri aç',
  trashed: {
    title: 'Bu koli ya da raf silinmiş',
    message: 'Son silinenlerden geri yüklersen etiketi yeniden çalışır.',
  },
  deleted: {
    title: 'Bu koli ya da raf kalıcı olarak silinmiş',
    message: 'İçinde kitap varsa Yerleştirilmemiş’e geçti.',
  },
  unknown: {
    title: 'Bu etiket senin kütüphanenden değil',
    message:
      'Başkasının olabilir ya da kolisi çoktan silinmiştir. Az önce başka bir cihazda oluşturduysan ikisinin de eşitlenmesini bekle.',
  },
};
