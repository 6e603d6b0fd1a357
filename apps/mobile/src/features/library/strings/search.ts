export const en = {
  idleTitle: 'Where is that book?',
  idleMessage:
    'Search titles, authors, translators, series, publishers, tags, ISBNs, notes and quotes. It works offline too.',
  noneTitle: 'Nothing found',
  noneMessage: 'Check the spelling, or try fewer words.',
  results_one: '{{count, number}} result',
  results_other: '{{count, number}} results',
  close: 'Close matches',
  quote: 'Quote',
  note: 'Note',
  page: 'p. {{page}}',
  details: 'Details of {{title}}',
};

export const tr: typeof en = {
  idleTitle: 'O kitap neredeydi?',
  idleMessage:
    'Kitap adı, yazar, çevirmen, seri, yayınevi, etiket, ISBN, not ve alıntılarda ara. Çevrimdışıyken de çalışır.',
  noneTitle: 'Sonuç yok',
  noneMessage: 'Yazımı kontrol et ya da daha az sözcükle dene.',
  results_one: '{{count, number}} sonuç',
  results_other: '{{count, number}} sonuç',
  close: 'Yakın sonuçlar',
  quote: 'Alıntı',
  note: 'Not',
  page: 's. {{page}}',
  details: '{{title}}: ayrıntılar',
};
