export const en = {
  title: 'Which one stays?',
  message:
    'It gains the reading, writing, loans and photos of the rest, and any details that it lacks.',
  confirm: 'Merge',
  done_one: '{{count, number}} entry merged',
  done_other: '{{count, number}} entries merged',
  keptAsNotes_one: 'Kept as a note',
  keptAsNotes_other: 'Kept as notes',
  copyNote: 'From a merged copy:',
  reviewNote: 'Review of a merged copy:',
  place: 'Place',
  housemateStays:
    'Your housemate’s entry stays, since only they can merge it away. Your reading and writing remain private.',
  notOwn: 'More than one of these is a housemate’s, and only its owner can merge an entry away.',
  lentApart:
    'More than one of these is lent out, so they look like separate copies. To merge them, first mark a loan as returned.',
  twoPdfs:
    'More than one of these has a PDF, and a book holds only one. To merge them, first remove the PDF that you don’t need.',
};

export const tr: typeof en = {
  title: 'Hangisi kalsın?',
  message:
    'Ötekilerin okumaları, yazıları, ödünç kayıtları ve fotoğrafları ona geçer; eksik bilgileri tamamlanır.',
  confirm: 'Birleştir',
  done_one: '{{count, number}} kayıt birleştirildi',
  done_other: '{{count, number}} kayıt birleştirildi',
  keptAsNotes_one: 'Not olarak saklanır',
  keptAsNotes_other: 'Not olarak saklanır',
  copyNote: 'Birleştirilen nüshadan:',
  reviewNote: 'Birleştirilen nüshanın yorumu:',
  place: 'Yeri',
  housemateStays:
    'Senin olmayan kayıt kalır; onu yalnızca sahibi kaldırabilir. Okuman ve yazdıkların yine gizli kalır.',
  notOwn: 'Bunlardan birkaçı senin değil. Bir kaydı yalnızca sahibi başka bir kayda katabilir.',
  lentApart:
    'Bunlardan birden fazlası ödünçte; ayrı nüshalar gibi görünüyor. Birleştirmek için önce birini geri alındı olarak işaretle.',
  twoPdfs:
    'Bunlardan birkaçının PDF’si var, oysa bir kitabın tek PDF’si olur. Birleştirmek için önce gerekmeyen PDF’yi kaldır.',
};
