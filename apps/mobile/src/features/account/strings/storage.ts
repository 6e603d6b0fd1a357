export const en = {
  title: 'Storage',
  open: 'See your storage',
  amount: '{{used}} of {{limit}}',
  records: {
    title: 'Library',
    holds: 'Books, shelves, reading history, quotes and notes.',
    full: 'Almost no room is left. Delete what you no longer need. Whatever does not fit stays on this device, and is sent when it does.',
  },
  pictures: {
    title: 'Pictures',
    holds: 'Your own covers, spines and photos. Covers from catalogues don’t count.',
    full: 'Almost no room is left. Delete photos, then empty Recently deleted. New pictures stay on this device, and are sent when they fit.',
  },
  waiting_one: '{{count, number}} picture is waiting on this device',
  waiting_other: '{{count, number}} pictures are waiting on this device',
  footnote:
    'A book holds up to {{limit}} of quotes and notes. Deleted books and notes stop counting at once, and pictures when they leave Recently deleted. PDFs stay on your device and take no room here.',
};

export const tr: typeof en = {
  title: 'Depolama',
  open: 'Depolama alanına bak',
  amount: '{{used}} / {{limit}}',
  records: {
    title: 'Kütüphane',
    holds: 'Kitaplar, raflar, okuma geçmişi, alıntılar ve notlar.',
    full: 'Neredeyse hiç yer kalmadı. Artık gerekmeyenleri sil. Sığmayanlar bu cihazda bekler, yer açılınca gönderilir.',
  },
  pictures: {
    title: 'Resimler',
    holds:
      'Kendi kapakların, kitap sırtların ve fotoğrafların. Kataloglardan gelen kapaklar sayılmaz.',
    full: 'Neredeyse hiç yer kalmadı. Fotoğraf sil, ardından Son silinenler’i boşalt. Yeni resimler bu cihazda bekler, yer açılınca gönderilir.',
  },
  waiting_one: '{{count, number}} resim bu cihazda bekliyor',
  waiting_other: '{{count, number}} resim bu cihazda bekliyor',
  footnote:
    'Bir kitaba en çok {{limit}} alıntı ve not sığar. Sildiğin kitaplar ve notlar hemen, resimler ise Son silinenler’den çıkınca yer açar. PDF’ler cihazında kalır, burada yer tutmaz.',
};
