export const en = {
  page: 'p. {{page}}',
  book: {
    caption: 'Now reading',
    pageOf: '{{page}} / {{pageCount}}',
    none: 'No book open',
    choose: 'Choose your next',
  },
  goal: {
    caption: 'Today’s goal',
    progress: '{{minutes}} of {{goal}} min',
    left: '{{minutes}} min to go',
    met: 'Today’s goal is met',
    streak: '{{days}}-day streak',
    noStreak: 'Start a streak',
    length: 'Goal: {{goal}} min',
  },
  quote: {
    caption: 'Today’s quote',
    none: 'Keep a line you love, and meet it again here.',
    add: 'Add your first quote',
  },
  lockScreen: {
    title: 'Lock screen',
    goal: 'Show today’s goal',
    description: 'A silent notification with your minutes and streak',
    widgets: 'For your book, goal and daily quote, hold the home screen and choose Widgets.',
    denied: 'To see your goal there, allow notifications for Rafta in your phone’s settings.',
    openSettings: 'Open settings',
  },
};

export const tr: typeof en = {
  page: 's. {{page}}',
  book: {
    caption: 'Okuduğun kitap',
    pageOf: '{{page}} / {{pageCount}}',
    none: 'Elinde kitap yok',
    choose: 'Sıradakini seç',
  },
  goal: {
    caption: 'Günün hedefi',
    progress: '{{minutes}} / {{goal}} dk',
    left: '{{minutes}} dk kaldı',
    met: 'Bugünkü hedef tamam',
    streak: '{{days}} günlük seri',
    noStreak: 'Bir seri başlat',
    length: 'Hedef: {{goal}} dk',
  },
  quote: {
    caption: 'Günün alıntısı',
    none: 'Sevdiğin bir satırı sakla, burada yeniden karşına çıksın.',
    add: 'İlk alıntını ekle',
  },
  lockScreen: {
    title: 'Kilit ekranı',
    goal: 'Günün hedefini göster',
    description: 'Okuduğun süreyi ve serini gösteren sessiz bir bildirim',
    widgets: 'Kitabın, hedefin ve günün alıntısı için ana ekrana basılı tutup Widget’lar’ı seç.',
    denied:
      'Hedefini orada görmek için telefonunun ayarlarından Rafta’nın bildirimlerine izin ver.',
    openSettings: 'Ayarları aç',
  },
};
