export const en = {
  keep: 'Keep scanning',
  keepOnShelf: 'Keep scanning onto this shelf',
  viewfinder: 'Barcode camera',
  hint: {
    single:
      'Hold the barcode a hand’s length away. In a shop, this tells you whether you own the book.',
    shelf:
      'Show the books one after another, from left to right. Each takes its place without a tap.',
  },
  photo: 'Choose a photo',
  type: 'Type the ISBN',
  typeHint: 'It is above the barcode, or on the copyright page.',
  doubtful: 'This ISBN doesn’t check out. Look for a typo, or continue if it is printed that way.',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  tryCamera: 'Try the camera again',
  denied:
    'Rafta isn’t allowed to use the camera. Choose a photo of the barcode, or type its number.',
  noCamera: 'The camera isn’t available. Choose a photo of the barcode, or type its number.',
  noBarcode: 'No barcode could be read in that photo.',
  notIsbn: {
    title: 'That barcode is not an ISBN',
    message:
      'Shops and magazines have their own. Look under the sticker, or find the book by its title.',
    search: 'Search by title',
  },
  notOwned: 'You don’t own this edition',
  openBook: 'Open the book',
  addNow: 'Add now, look up later',
  scanned_one: '{{count, number}} book scanned',
  scanned_other: '{{count, number}} books scanned',
  alreadyHere: '“{{title}}” is already here',
  addCopy: 'Add a copy',
  sameCopy: 'It’s that copy: move it here',
  undo: 'Undo {{title}}',
  whichShelf: 'Which shelf are they on?',
  lookup: {
    looking: 'Looking it up…',
    offline: 'Its title will come when you’re online',
    delayed: 'Waiting for the catalogues to answer',
    unknown: 'Not found. Tap to give it a title',
  },
};

export const tr: typeof en = {
  keep: 'Art arda tara',
  keepOnShelf: 'Bu rafa art arda tara',
  viewfinder: 'Barkod kamerası',
  hint: {
    single:
      'Barkodu bir karış uzakta tut. Kitapçıdayken kitabın sende olup olmadığını da böyle öğrenirsin.',
    shelf: 'Kitapları soldan sağa, birer birer göster. Dokunmana gerek kalmadan yerlerini alırlar.',
  },
  photo: 'Fotoğraf seç',
  type: 'ISBN’yi yaz',
  typeHint: 'Barkodun üstünde ya da künye sayfasında yazar.',
  doubtful: 'Bu ISBN hatalı görünüyor. Rakamları kontrol et; kitapta böyle yazıyorsa devam et.',
  torchOn: 'Işığı aç',
  torchOff: 'Işığı kapat',
  tryCamera: 'Kamerayı yeniden dene',
  denied: 'Rafta’nın kamerayı kullanma izni yok. Barkodun fotoğrafını seç ya da numarasını yaz.',
  noCamera: 'Kamera kullanılamıyor. Barkodun fotoğrafını seç ya da numarasını yaz.',
  noBarcode: 'Bu fotoğrafta barkod okunamadı.',
  notIsbn: {
    title: 'Bu barkod bir ISBN değil',
    message:
      'Mağazaların ve dergilerin kendi barkodları olur. Etiketin altına bak ya da kitabı adıyla ara.',
    search: 'Adıyla ara',
  },
  notOwned: 'Bu baskı sende yok',
  openBook: 'Kitabı aç',
  addNow: 'Ekle, bilgileri sonra gelsin',
  scanned_one: '{{count, number}} kitap tarandı',
  scanned_other: '{{count, number}} kitap tarandı',
  alreadyHere: '“{{title}}” zaten burada',
  addCopy: 'Nüsha ekle',
  sameCopy: 'Aynı nüsha, buraya taşı',
  undo: 'Geri al: {{title}}',
  whichShelf: 'Hangi rafta duruyorlar?',
  lookup: {
    looking: 'Aranıyor…',
    offline: 'Adı, bağlantı gelince eklenecek',
    delayed: 'Katalogların yanıtı bekleniyor',
    unknown: 'Bulunamadı. Adını yazmak için dokun',
  },
};
