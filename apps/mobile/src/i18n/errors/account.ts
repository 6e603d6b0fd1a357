export const en = {
  account_deleted: 'Your account has been deleted.',
  identity_refused: 'That sign-in couldn’t be confirmed. Try again, or continue with e-mail.',
  identity_unavailable: 'That way of signing in isn’t working right now. Continue with e-mail.',
  popup_blocked: 'Your browser blocked the sign-in window. Allow pop-ups here and try again.',
  receipt_invalid: 'The store didn’t confirm this purchase, so your plan is unchanged.',
  receipt_taken: 'This purchase belongs to another Rafta account. Sign in to that one to use it.',
  purchase_pending: 'The store is waiting for your payment. Pro opens by itself once it’s through.',
  purchases_unavailable:
    'Your purchase couldn’t be checked just now. It is safe with the store, and Rafta will try again.',
  store_failed: 'The store couldn’t complete this. Check your store account and try again.',
};

export const tr: typeof en = {
  account_deleted: 'Hesabın silindi.',
  identity_refused: 'Bu giriş doğrulanamadı. Yeniden dene ya da e-postayla devam et.',
  identity_unavailable: 'Bu giriş yolu şu anda çalışmıyor. E-postayla devam et.',
  popup_blocked:
    'Tarayıcın giriş penceresini engelledi. Açılır pencerelere izin verip yeniden dene.',
  receipt_invalid: 'Mağaza bu satın almayı doğrulamadı; planın değişmedi.',
  receipt_taken: 'Bu satın alma başka bir Rafta hesabına ait. Kullanmak için o hesapla giriş yap.',
  purchase_pending: 'Mağaza ödemeni bekliyor. Ödeme tamamlanınca Pro kendiliğinden açılır.',
  purchases_unavailable:
    'Satın alman şu anda doğrulanamadı. Kaydı mağazada duruyor; Rafta yeniden deneyecek.',
  store_failed: 'Mağaza işlemi tamamlayamadı. Mağaza hesabını kontrol edip yeniden dene.',
};
