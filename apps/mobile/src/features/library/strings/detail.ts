export const en = {
  actions: 'Book actions',
  edit: 'Edit details',
  changeStatus: 'Change status',
  start: { want: 'Start reading', paused: 'Continue reading', finished: 'Read again' },
  figures: { progress: 'Progress', pages: 'Pages', year: 'Year', language: 'Language' },
  place: {
    lent: 'Lent out',
    show: 'Show on its shelf',
    choose: 'Choose where it stands',
    none: 'Takes no place on a shelf',
    ask: 'Where does it stand?',
  },
  notStarted: 'No page noted yet',
  copy: {
    title: 'This copy',
    describe: 'Describe',
    change: 'Change',
    empty: 'Its binding, condition, price and photos are for you alone.',
    emptyShared: 'Its binding, condition, price and photos stay within your household.',
  },
  photo: {
    one: 'Photo',
    numbered: 'Photo {{number}}',
    add: 'Add a photo of this copy',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    delete: 'Delete photo',
    deleted: 'Photo deleted',
    failed: { title: 'This photo didn’t load', message: 'Check your connection and try again.' },
    unsent: {
      title: 'This photo is on its way',
      message: 'It arrives once the device that took it is online.',
    },
    missing: {
      title: 'This photo is no longer here',
      message: 'It may have been deleted on another device.',
    },
  },
  about: { title: 'Details', added: 'Added' },
  locked: {
    title: 'This book is read-only',
    message: 'Without Pro, the first {{count}} books you added stay open. Nothing is deleted.',
    action: 'Unlock with Pro',
  },
  remove: {
    action: 'Delete book',
    title: 'Delete “{{title, short}}”?',
    alone:
      'It will wait in Recently deleted for {{days}} days. If it has a PDF, that file is removed at once.',
    together:
      'It will wait in Recently deleted for {{days}} days, along with {{things}}. If it has a PDF, that file is removed at once.',
  },
};

export const tr: typeof en = {
  actions: 'Kitap işlemleri',
  edit: 'Bilgileri düzenle',
  changeStatus: 'Durum değiştir',
  start: { want: 'Okumaya başla', paused: 'Okumaya devam et', finished: 'Yeniden oku' },
  figures: { progress: 'İlerleme', pages: 'Sayfa', year: 'Yıl', language: 'Dil' },
  place: {
    lent: 'Ödünçte',
    show: 'Rafında göster',
    choose: 'Duracağı yeri seç',
    none: 'Rafta yer tutmaz',
    ask: 'Hangi rafta duruyor?',
  },
  notStarted: 'Henüz sayfa girilmedi',
  copy: {
    title: 'Bu nüsha',
    describe: 'Bilgi ekle',
    change: 'Değiştir',
    empty: 'Cildini, kondisyonunu, fiyatını ve fotoğraflarını yalnızca sen görürsün.',
    emptyShared: 'Cildini, kondisyonunu, fiyatını ve fotoğraflarını yalnızca hanen görür.',
  },
  photo: {
    one: 'Fotoğraf',
    numbered: 'Fotoğraf {{number}}',
    add: 'Bu nüshanın fotoğrafını ekle',
    zoomIn: 'Yakınlaştır',
    zoomOut: 'Uzaklaştır',
    delete: 'Fotoğrafı sil',
    deleted: 'Fotoğraf silindi',
    failed: { title: 'Fotoğraf yüklenemedi', message: 'Bağlantını kontrol edip yeniden dene.' },
    unsent: {
      title: 'Bu fotoğraf yolda',
      message: 'Çekildiği cihaz internete bağlanınca gelecek.',
    },
    missing: {
      title: 'Bu fotoğraf artık burada değil',
      message: 'Başka bir cihazda silinmiş olabilir.',
    },
  },
  about: { title: 'Künye', added: 'Eklendi' },
  locked: {
    title: 'Bu kitap salt okunur',
    message: 'Pro olmadan, eklediğin ilk {{count}} kitap açık kalır. Hiçbir şey silinmez.',
    action: 'Pro ile kilidi aç',
  },
  remove: {
    action: 'Kitabı sil',
    title: '“{{title, short}}” silinsin mi?',
    alone: '{{days}} gün boyunca Son silinenlerde bekleyecek. PDF’si varsa o dosya hemen silinir.',
    together:
      '{{things}} ile birlikte {{days}} gün boyunca Son silinenlerde bekleyecek. PDF’si varsa o dosya hemen silinir.',
  },
};
