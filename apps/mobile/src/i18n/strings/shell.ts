export const en = {
  percent: '{{value}}%',
  scrollOn: 'Scroll right',
  scrollToStart: 'Scroll to the first',
  list: '{{first}} and {{last}}',
  tabs: {
    Library: 'Library',
    Reading: 'Reading',
    Librarian: 'Librarian',
    Community: 'Community',
    Me: 'Me',
  },
  offline: {
    title: 'You’re offline',
    text: 'This needs a connection. Your library and your reading work without one.',
  },
  loadFailed: 'This didn’t load',
  reopen: 'Close Rafta and open it again. In a browser, check your connection first.',
  crash: {
    title: 'Rafta ran into a problem',
    text: 'Everything that you saved is safe on this device. Restart to carry on.',
    restart: 'Restart Rafta',
  },
  openFailed: {
    title: 'Your library didn’t open',
    text: 'Rafta couldn’t read this device’s storage. Nothing has been deleted. Free up some space or restart the device, then try again.',
  },
  discardQuestion: 'Discard your changes?',
  toLibrary: 'Go to Library',
};

export const tr: typeof en = {
  percent: '%{{value}}',
  scrollOn: 'Sağa kaydır',
  scrollToStart: 'Başa kaydır',
  list: '{{first}} ve {{last}}',
  tabs: {
    Library: 'Kütüphane',
    Reading: 'Okuma',
    Librarian: 'Kütüphaneci',
    Community: 'Topluluk',
    Me: 'Ben',
  },
  offline: {
    title: 'Çevrimdışısın',
    text: 'Bunun için bağlantı gerekiyor. Kütüphanen ve okumaların bağlantı olmadan da çalışır.',
  },
  loadFailed: 'Yüklenemedi',
  reopen: 'Rafta’yı kapatıp yeniden aç. Tarayıcıdaysan önce bağlantını kontrol et.',
  crash: {
    title: 'Rafta bir sorunla karşılaştı',
    text: 'Kaydettiğin her şey bu cihazda güvende. Devam etmek için yeniden başlat.',
    restart: 'Rafta’yı yeniden başlat',
  },
  openFailed: {
    title: 'Kütüphanen açılamadı',
    text: 'Rafta bu cihazın depolama alanını okuyamadı. Hiçbir şey silinmedi. Biraz yer aç ya da cihazı yeniden başlat, sonra tekrar dene.',
  },
  discardQuestion: 'Kaydetmeden çıkılsın mı?',
  toLibrary: 'Kütüphaneye git',
};
