export const en = {
  offline: 'You’re offline. Check your connection and try again.',
  no_reply:
    'You’re offline or the reply was lost, so this may not have gone through. It’s safe to try again.',
  save_failed: 'This device couldn’t save your change. Free up some space and try again.',
  store_too_new: 'Your library was saved by a newer version of Rafta. Update the app to open it.',
};

export const tr: typeof en = {
  offline: 'Çevrimdışısın. Bağlantını kontrol edip yeniden dene.',
  no_reply:
    'Çevrimdışısın ya da yanıt yolda kayboldu; işlem tamamlanmamış olabilir. Güvenle yeniden deneyebilirsin.',
  save_failed: 'Değişiklik bu cihaza kaydedilemedi. Biraz yer açıp yeniden dene.',
  store_too_new:
    'Kütüphanen Rafta’nın daha yeni bir sürümüyle kaydedilmiş. Açmak için uygulamayı güncelle.',
};
