export const en = {
  welcome: {
    caption: 'Your home library',
    text: 'Every book in your home, on its real shelf. Find any of them in a moment, even offline.',
    start: 'Continue with e-mail',
  },
  email: {
    title: 'What’s your e-mail?',
    text: 'We’ll send you a one-time code, so there is no password to remember. If you’re new, this creates your account.',
    label: 'E-mail address',
    invalid: 'Enter a whole address, such as name@example.com',
    send: 'Send code',
    expired: 'Your session has ended. Sign in again: your library is still on this device.',
  },
  code: {
    title: 'Check your inbox',
    text: 'We sent a {{length}}-digit code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  nickname: {
    title: 'Choose a nickname',
    text: 'Other readers know you only by this. Your name and e-mail are never shown.',
    label: 'Nickname',
    size: 'Use {{min}} to {{max}} characters',
    characters: 'Use letters and digits, with single spaces, dots or dashes between them',
    accept: 'I accept the community rules',
    mustAccept: 'Accept the rules to continue',
    readRules: 'Read the rules',
    finish: 'Open my library',
  },
};

export const tr: typeof en = {
  welcome: {
    caption: 'Evinin kütüphanesi',
    text: 'Evindeki her kitap, gerçekte durduğu rafta. Aradığını çevrimdışıyken bile anında bul.',
    start: 'E-postayla devam et',
  },
  email: {
    title: 'E-posta adresin ne?',
    text: 'Sana tek kullanımlık bir kod göndereceğiz; parola ezberlemene gerek yok. İlk kez geliyorsan hesabın da açılmış olur.',
    label: 'E-posta adresi',
    invalid: 'Adresi ad@example.com gibi eksiksiz yaz',
    send: 'Kod gönder',
    expired: 'Oturumun sona erdi. Yeniden giriş yap; kütüphanen bu cihazda duruyor.',
  },
  code: {
    title: 'Gelen kutuna bak',
    text: '{{email}} adresine {{length}} haneli bir kod gönderdik. Kod {{minutes}} dakika geçerli.',
    label: 'Giriş kodu',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{seconds}} sn',
    resent: 'Yeni kod yolda',
  },
  nickname: {
    title: 'Bir takma ad seç',
    text: 'Diğer okurlar seni yalnızca bu adla tanır. Adın ve e-postan hiçbir zaman gösterilmez.',
    label: 'Takma ad',
    size: '{{min}} ile {{max}} karakter arasında olmalı',
    characters: 'Harf ve rakam kullan; aralarına tek bir boşluk, nokta ya da tire koyabilirsin',
    accept: 'Topluluk kurallarını kabul ediyorum',
    mustAccept: 'Devam etmek için kuralları kabul et',
    readRules: 'Kuralları oku',
    finish: 'Kütüphanemi aç',
  },
};
