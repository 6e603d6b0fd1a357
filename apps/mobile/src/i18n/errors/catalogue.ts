export const en = {
  invalid_image: 'That file isn’t a picture Rafta can read. Try a JPEG or PNG.',
  image_too_large: 'That picture is too large. The limit is 10 MB and 50 megapixels.',
  pictures_full:
    'Your space for pictures is full. New ones stay on this device until you delete others for good.',
  link_refused: 'Rafta only reads pages on the public web.',
  page_unreadable: 'The shop didn’t let Rafta read that page.',
  catalogue_unavailable: 'The book catalogues aren’t answering. Try again in a moment.',
  site_unavailable: 'That site isn’t answering. Try again in a moment.',
};

export const tr: typeof en = {
  invalid_image: 'Bu dosya Rafta’nın okuyabildiği bir resim değil. JPEG ya da PNG dene.',
  image_too_large: 'Bu resim çok büyük. Sınır 10 MB ve 50 megapiksel.',
  pictures_full:
    'Resim alanın doldu. Başka resimleri kalıcı olarak silene kadar yenileri bu cihazda bekler.',
  link_refused: 'Rafta yalnızca herkese açık web sayfalarını okur.',
  page_unreadable: 'Mağaza bu sayfanın okunmasına izin vermedi.',
  catalogue_unavailable: 'Kitap katalogları yanıt vermiyor. Biraz sonra yeniden dene.',
  site_unavailable: 'Site yanıt vermiyor. Biraz sonra yeniden dene.',
};
