export const en = {
  title: 'Combine libraries',
  hint: 'Rooms and books that two of you entered',
  doneTitle: 'Nothing to combine',
  done: 'Rooms of one name appear here, and books that both you and a housemate have entered.',
  fromOneArchive_one:
    '{{count, number}} of your books came from the same archive as a housemate’s, so it shows once, in their name. They can hand it to you, and you get yours back if you leave.',
  fromOneArchive_other:
    '{{count, number}} of your books came from the same archive as a housemate’s, so each shows once, in their name. They can hand any to you, and you get yours back if you leave.',
  rooms: {
    title: 'Rooms of one name',
    contents_one: '{{count, number}} book',
    contents_other: '{{count, number}} books',
    empty: 'No bookcases',
    joined: 'These become one, shelf by shelf: {{names}}.',
    sideBySide: 'These stay two, as they hold locked books or too many shelves: {{names}}.',
    noneJoined: 'Their bookcases will stand side by side.',
    join: 'It’s one room',
    apart: 'We have two',
    done: 'Rooms joined',
    keptApart: 'Kept as two rooms',
  },
  copies: {
    title: 'Books entered twice',
    intro: 'If it is one copy, say whose. Each of you keeps your own reading and writing.',
    all: 'Answer for all',
    allTitle_one: '{{count, number}} book entered twice',
    allTitle_other: '{{count, number}} books entered twice',
    claimed: '{{name}} says this is one copy, and theirs.',
    waiting_one: '{{count, number}} book that you called yours waits for your housemate to agree.',
    waiting_other:
      '{{count, number}} books that you called yours wait for your housemate to agree.',
    answer: { mine: 'It’s mine', theirs: 'It’s {{name}}’s', two: 'We have two' },
    answerAll: {
      claimed: 'Agree to those that housemates call theirs',
      mine: 'They’re all mine',
      theirs: 'They’re {{name}}’s',
      two: 'We have two of each',
    },
    done: { mine: 'Waiting for {{name}} to agree', theirs: 'Merged', two: 'Kept as two copies' },
  },
  private: {
    title: 'Books only you see',
    message: 'A household never sees these. You can hide books before you invite or join anyone.',
    add: 'Hide a book',
    show: 'Stop hiding {{title}}',
  },
};

export const tr: typeof en = {
  title: 'Kütüphaneleri birleştir',
  hint: 'İkinizin de girdiği odalar ve kitaplar',
  doneTitle: 'Birleştirilecek bir şey yok',
  done: 'Aynı adlı odalar ve hem senin hem bir hane üyesinin girdiği kitaplar burada görünür.',
  fromOneArchive_one:
    '{{count, number}} kitabın bir hane üyesininkiyle aynı arşivden geldiği için bir kez, onun adına görünüyor. Sana devredebilir; haneden ayrılırsan seninki geri gelir.',
  fromOneArchive_other:
    '{{count, number}} kitabın bir hane üyesininkiyle aynı arşivden geldiği için birer kez, onun adına görünüyor. Sana devredebilir; haneden ayrılırsan seninkiler geri gelir.',
  rooms: {
    title: 'Aynı adlı odalar',
    contents_one: '{{count, number}} kitap',
    contents_other: '{{count, number}} kitap',
    empty: 'Kitaplık yok',
    joined: 'Şunlar raf raf birleşir: {{names}}.',
    sideBySide: 'Kilitli kitap ya da çok fazla raf içerdiği için ayrı kalanlar: {{names}}.',
    noneJoined: 'Kitaplıkları yan yana durur.',
    join: 'Bu tek bir oda',
    apart: 'İki ayrı oda',
    done: 'Odalar birleşti',
    keptApart: 'İki oda olarak kaldı',
  },
  copies: {
    title: 'İki kez girilenler',
    intro: 'Tek nüshaysa kimin olduğunu seç. Herkesin okuması ve yazdıkları kendinde kalır.',
    all: 'Hepsini yanıtla',
    allTitle_one: 'İki kez girilen {{count, number}} kitap',
    allTitle_other: 'İki kez girilen {{count, number}} kitap',
    claimed: '{{name}} bunun tek nüsha ve kendisinin olduğunu söylüyor.',
    waiting_one: '“Benim” dediğin {{count, number}} kitap, öteki kaydın sahibinden onay bekliyor.',
    waiting_other:
      '“Benim” dediğin {{count, number}} kitap, öteki kaydın sahibinden onay bekliyor.',
    answer: { mine: 'Benim', theirs: 'Sahibi {{name}}', two: 'İki tane var' },
    answerAll: {
      claimed: 'Hane üyelerinin “benim” dediklerini onayla',
      mine: 'Hepsi benim',
      theirs: 'Sahibi {{name}}',
      two: 'Hepsinden iki tane var',
    },
    done: {
      mine: 'Onay bekleniyor: {{name}}',
      theirs: 'Birleştirildi',
      two: 'İki nüsha olarak kaldı',
    },
  },
  private: {
    title: 'Yalnızca senin gördüklerin',
    message:
      'Hane üyeleri bu kitapları görmez. Birini davet etmeden ya da bir haneye katılmadan önce de gizleyebilirsin.',
    add: 'Bir kitabı gizle',
    show: 'Gizlemeyi bırak: {{title}}',
  },
};
