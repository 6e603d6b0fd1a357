const en = {
  warnings: [
    'Your account and your whole library are deleted from the server at once. This can’t be undone.',
    'To keep a copy, first export your library under Me in Rafta.',
    'A subscription goes on renewing until you cancel it in your app store.',
    'Each of your devices will offer an export of its own copy, and then erase it.',
  ],
  email: 'E-mail address',
  emailHint: 'If you hid your address from us with Apple, enter the one that Apple made for you.',
  send: 'Send code',
  code: 'Code from the e-mail',
  codeHint: 'We sent six digits to',
  understood: 'I understand that everything will be deleted for good.',
  confirm: 'Delete my account',
  back: 'Start again',
  done: 'Your account has been deleted. Rafta now holds no account for this address.',
  noAccount:
    'This address had no Rafta account, so nothing was deleted. If you signed in with another address, or with the one that Apple made for you, try that one.',
  stillAtApple: 'To finish, remove Rafta under Sign in with Apple in your Apple account.',
  failures: {
    no_reply:
      'You’re offline or the reply was lost, so this may not have gone through. It’s safe to try again.',
    invalid_request: 'Check what you typed, and try again.',
    code_wrong: 'That code isn’t right. Use the one in the latest e-mail.',
    code_expired: 'That code no longer works. Start again for a new one.',
    rate_limited: 'There have been too many tries. Come back a little later.',
  } as Record<string, string>,
  failure: 'That didn’t work. Check your connection and try again.',
};

const tr: typeof en = {
  warnings: [
    'Hesabın ve bütün kütüphanen sunucudan hemen silinir. Bu işlem geri alınamaz.',
    'Bir kopyası sende kalsın istiyorsan önce Rafta’daki Ben sekmesinden kütüphaneni dışa aktar.',
    'Aboneliğin, sen uygulama mağazandan iptal edene kadar yenilenmeye devam eder.',
    'Cihazlarının her biri kendi kopyasını dışa aktarmayı önerir, sonra da siler.',
  ],
  email: 'E-posta adresi',
  emailHint: 'Apple ile adresini gizlediysen Apple’ın senin için oluşturduğu adresi yaz.',
  send: 'Kod gönder',
  code: 'E-postadaki kod',
  codeHint: 'Altı haneli kodu şu adrese gönderdik:',
  understood: 'Her şeyin kalıcı olarak silineceğini anlıyorum.',
  confirm: 'Hesabımı sil',
  back: 'Baştan başla',
  done: 'Hesabın silindi. Rafta’da artık bu adrese ait bir hesap yok.',
  noAccount:
    'Bu adrese ait bir Rafta hesabı yoktu; hiçbir şey silinmedi. Başka bir adresle ya da Apple’ın senin için oluşturduğu adresle giriş yaptıysan onu dene.',
  stillAtApple:
    'Son adım olarak Apple hesabındaki Apple ile Giriş Yap listesinden Rafta’yı kaldır.',
  failures: {
    no_reply:
      'Çevrimdışısın ya da yanıt yolda kayboldu; işlem tamamlanmamış olabilir. Güvenle yeniden deneyebilirsin.',
    invalid_request: 'Yazdığını kontrol edip yeniden dene.',
    code_wrong: 'Bu kod doğru değil. En son e-postadaki kodu kullan.',
    code_expired: 'Bu kod artık geçerli değil. Yeni kod için baştan başla.',
    rate_limited: 'Çok fazla deneme yapıldı. Biraz sonra yeniden gel.',
  },
  failure: 'İşlem yapılamadı. Bağlantını kontrol edip yeniden dene.',
};

export const DELETION = { en, tr };
