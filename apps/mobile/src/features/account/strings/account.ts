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
    timer: 'The time on the timer for “{{title, short}}” hasn’t been saved and will be lost.',
    drafts_one: '{{count, number}} draft hasn’t been saved and will be lost.',
    drafts_other: '{{count, number}} drafts haven’t been saved and will be lost.',
    pictures_one: '{{count, number}} picture hasn’t reached your account and will be lost.',
    pictures_other: '{{count, number}} pictures haven’t reached your account and will be lost.',
    nothingLost: 'All your changes have synced.',
    confirm: 'Remove and sign out',
  },
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  childSafety: 'Child safety standards',
  licenses: {
    title: 'Third-party licences',
    count_one: '{{count, number}} component',
    count_other: '{{count, number}} components',
    usedUnder: 'Used under the {{license}} licence.',
  },
  others: {
    action: 'Sign out other devices',
    title: 'Sign out everywhere else?',
    text: 'Your other devices will ask you to sign in again. Changes waiting on them are kept until then.',
    confirm: 'Sign them out',
    done_one: '{{count}} other device signed out',
    done_other: '{{count}} other devices signed out',
    none: 'No other device was signed in',
  },
  deleted: {
    title: 'Account deleted',
    text: 'Your account has been deleted, with its covers and photos. This device still has a copy of your library. Export what you want to keep, then erase it.',
    erase: 'Erase from this device',
    sure: 'Erase this copy for good?',
    final:
      'What you haven’t exported can’t be brought back. Imported PDFs and unsaved drafts go too.',
    confirm: 'Erase everything',
  },
  deletion: {
    action: 'Delete account',
    first: 'Before you go',
    export: { title: 'Export your library', text: 'Keep a copy of your books and all you wrote.' },
    goes: 'What is deleted',
    library: {
      title: 'Your whole library',
      text: 'Rooms, books, covers, notes, quotes, reviews, reading history and wishes.',
    },
    people: {
      title: 'Your place among readers',
      text: 'Your nickname, follows and circle memberships, and the books you shared.',
    },
    device: {
      title: 'This device’s copy',
      text: 'Imported PDFs and widgets too. Other devices offer an export of their copy, and then erase it.',
    },
    household:
      'Your books leave the household’s shelves. The others keep their own books in their places.',
    subscription:
      'Deleting your account doesn’t cancel your subscription. Cancel it in the store, or it will go on renewing.',
    receipts:
      'What you bought stays with your store account, and can be restored to a new one here.',
    start: 'Delete my account',
    sure: 'Delete your account for good?',
    final: 'This happens at once and can’t be undone.',
    confirm: 'Delete everything',
    done: 'Your account has been deleted',
    doneButApple:
      'Your account has been deleted. To finish, remove Rafta under Sign in with Apple in your Apple account.',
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
    timer: '“{{title, short}}” için sayaçta biriken süre kaydedilmedi ve kaybolacak.',
    drafts_one: 'Kaydedilmemiş {{count, number}} taslak kaybolacak.',
    drafts_other: 'Kaydedilmemiş {{count, number}} taslak kaybolacak.',
    pictures_one: 'Hesabına ulaşmamış {{count, number}} görsel kaybolacak.',
    pictures_other: 'Hesabına ulaşmamış {{count, number}} görsel kaybolacak.',
    nothingLost: 'Tüm değişikliklerin eşitlendi.',
    confirm: 'Kaldır ve çıkış yap',
  },
  privacy: 'Gizlilik politikası',
  terms: 'Kullanım koşulları',
  childSafety: 'Çocuk güvenliği standartları',
  licenses: {
    title: 'Üçüncü taraf lisansları',
    count_one: '{{count, number}} bileşen',
    count_other: '{{count, number}} bileşen',
    usedUnder: '{{license}} lisansıyla kullanılır.',
  },
  others: {
    action: 'Diğer oturumları kapat',
    title: 'Diğer tüm oturumlar kapatılsın mı?',
    text: 'Diğer cihazların yeniden giriş ister. Oralarda bekleyen değişiklikler o zamana kadar saklanır.',
    confirm: 'Oturumları kapat',
    done_one: '{{count}} cihazın oturumu kapatıldı',
    done_other: '{{count}} cihazın oturumu kapatıldı',
    none: 'Açık başka oturum yoktu',
  },
  deleted: {
    title: 'Hesap silindi',
    text: 'Hesabın, kapakları ve fotoğraflarıyla birlikte silindi. Kütüphanenin bir kopyası hâlâ bu cihazda. Saklamak istediklerini dışa aktar, sonra kopyayı sil.',
    erase: 'Bu cihazdan sil',
    sure: 'Bu kopya kalıcı olarak silinsin mi?',
    final:
      'Dışa aktarmadıkların geri getirilemez. Aktardığın PDF’ler ve kaydedilmemiş taslaklar da silinir.',
    confirm: 'Her şeyi sil',
  },
  deletion: {
    action: 'Hesabı sil',
    first: 'Gitmeden önce',
    export: {
      title: 'Kütüphaneni dışa aktar',
      text: 'Kitaplarının ve yazdıklarının bir kopyası sende kalsın.',
    },
    goes: 'Neler silinir',
    library: {
      title: 'Bütün kütüphanen',
      text: 'Odalar, kitaplar, kapaklar, notlar, alıntılar, yorumlar, okuma geçmişi ve istekler.',
    },
    people: {
      title: 'Okurlar arasındaki yerin',
      text: 'Takma adın, takiplerin, çevre üyeliklerin ve paylaştığın kitaplar.',
    },
    device: {
      title: 'Bu cihazdaki kopya',
      text: 'Aktardığın PDF’ler ve widget’lar dahil. Diğer cihazlar kendi kopyalarını dışa aktarmayı önerir, sonra da siler.',
    },
    household: 'Kitapların hanenin raflarından kalkar. Diğerlerinin kitapları yerli yerinde kalır.',
    subscription:
      'Hesabını silmek aboneliğini iptal etmez. Mağazadan iptal etmezsen yenilenmeye devam eder.',
    receipts:
      'Satın aldıkların mağaza hesabında kalır; yeni bir Rafta hesabına geri yükleyebilirsin.',
    start: 'Hesabımı sil',
    sure: 'Hesabın kalıcı olarak silinsin mi?',
    final: 'Bu işlem hemen uygulanır ve geri alınamaz.',
    confirm: 'Her şeyi sil',
    done: 'Hesabın silindi',
    doneButApple:
      'Hesabın silindi. Son adım olarak Apple hesabındaki Apple ile Giriş Yap listesinden Rafta’yı kaldır.',
  },
};
