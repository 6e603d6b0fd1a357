export const en = {
  groups: { plan: 'Plan', library: 'Your library', app: 'App', account: 'Account' },
  changeNickname: 'Change nickname',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'Your library stays on this device, ready for your next sign-in.',
    waiting_one: '{{count, number}} change hasn’t been sent yet, and will be sent then.',
    waiting_other: '{{count, number}} changes haven’t been sent yet, and will be sent then.',
  },
  remove: {
    action: 'Remove from this device',
    title: 'Remove your library from this device?',
    text: 'You will be signed out, and the PDFs imported on this device will be deleted. Everything that has synced stays in your account.',
    lost_one: '{{count, number}} change hasn’t reached your account and will be lost.',
    lost_other: '{{count, number}} changes haven’t reached your account and will be lost.',
    nothingLost: 'All your changes have synced.',
    confirm: 'Remove and sign out',
  },
};

export const tr: typeof en = {
  groups: { plan: 'Plan', library: 'Kütüphanen', app: 'Uygulama', account: 'Hesap' },
  changeNickname: 'Takma adı değiştir',
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    text: 'Kütüphanen bir sonraki girişin için bu cihazda kalır.',
    waiting_one: 'Henüz gönderilmeyen {{count, number}} değişiklik o zaman gönderilecek.',
    waiting_other: 'Henüz gönderilmeyen {{count, number}} değişiklik o zaman gönderilecek.',
  },
  remove: {
    action: 'Bu cihazdan kaldır',
    title: 'Kütüphanen bu cihazdan kaldırılsın mı?',
    text: 'Oturumun kapanır ve bu cihaza aktardığın PDF’ler silinir. Eşitlenmiş her şey hesabında kalır.',
    lost_one: 'Hesabına ulaşmamış {{count, number}} değişiklik kaybolacak.',
    lost_other: 'Hesabına ulaşmamış {{count, number}} değişiklik kaybolacak.',
    nothingLost: 'Tüm değişikliklerin eşitlendi.',
    confirm: 'Kaldır ve çıkış yap',
  },
};
