import { LIMITS, MEGABYTE } from '@rafta/types';

const BOOK_MB = LIMITS.writingBytesPerBook / MEGABYTE;

export const en = {
  invalid_change: 'This change holds a value that can’t be saved.',
  unknown_record: 'What this change belongs to is not in your library.',
  unknown_reference: 'The book or place that this belongs to is no longer in your library.',
  record_deleted: 'This, or what it belongs to, has already been deleted.',
  reference_detached:
    'The shelf that you chose has been deleted for good. What you put on it is in Unplaced.',
  book_limit: `The free plan holds ${LIMITS.freeBooks} books. Go Pro to add more.`,
  book_locked: `Without Pro, only your first ${LIMITS.freeBooks} books can be changed.`,
  library_full: 'Your library has reached the most books that Rafta can hold.',
  storage_full:
    'Your storage is full. Delete what you no longer need, and this will be sent by itself.',
  book_full: `A book holds ${BOOK_MB} MB of quotes and notes. Delete or shorten some, and this will be sent by itself.`,
  housemate_plan: `A housemate’s books follow their own plan, and without Pro that holds ${LIMITS.freeBooks}.`,
  owner_only: 'Only the book’s owner can do this.',
  server_too_old: 'The server needs an update to store this. It will be sent again by itself.',
  changes_lost:
    'Part of this device’s storage was damaged. Check your latest changes, as some may be missing.',
  store_busy: 'Rafta is already open in another tab. Close that tab, then try again.',
};

export const tr: typeof en = {
  invalid_change: 'Bu değişiklikte kaydedilemeyen bir değer var.',
  unknown_record: 'Bu değişikliğin ait olduğu kayıt kütüphanende yok.',
  unknown_reference: 'Bunun ait olduğu kitap ya da yer artık kütüphanende değil.',
  record_deleted: 'Bu kayıt ya da bağlı olduğu öğe daha önce silinmiş.',
  reference_detached:
    'Seçtiğin raf kalıcı olarak silinmiş. Oraya koydukların Yerleştirilmemiş bölümünde.',
  book_limit: `Ücretsiz planda ${LIMITS.freeBooks} kitaba yer var. Daha fazlası için Pro’ya geç.`,
  book_locked: `Pro olmadan yalnızca ilk ${LIMITS.freeBooks} kitabını değiştirebilirsin.`,
  library_full: 'Kütüphanen, Rafta’nın alabileceği en yüksek kitap sayısına ulaştı.',
  storage_full: 'Depolama alanın doldu. Artık gerekmeyenleri silersen bu kendiliğinden gönderilir.',
  book_full: `Bir kitaba ${BOOK_MB} MB alıntı ve not sığar. Bazılarını siler ya da kısaltırsan bu kendiliğinden gönderilir.`,
  housemate_plan: `Başkasının kitapları onun planına bağlı; Pro olmadan yalnızca ${LIMITS.freeBooks} kitabı açık kalır.`,
  owner_only: 'Bunu yalnızca kitabın sahibi yapabilir.',
  server_too_old:
    'Bunu saklamak için sunucunun güncellenmesi gerekiyor. Kendiliğinden yeniden gönderilecek.',
  changes_lost:
    'Bu cihazdaki verilerin bir bölümü bozulmuş. Son değişikliklerini gözden geçir; bazıları eksik olabilir.',
  store_busy: 'Rafta başka bir sekmede açık. O sekmeyi kapatıp yeniden dene.',
};
