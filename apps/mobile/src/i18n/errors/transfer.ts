export const en = {
  file_too_large: 'This file is too large. Split it into parts under 50 MB and import each one.',
  file_too_long: 'This file lists more than 100,000 books, which is more than a library holds.',
  file_empty: 'There are no books in this file.',
  file_unsupported:
    'This isn’t a table of books, a file of highlights or a Rafta archive. Save your list as CSV or as an Excel workbook (xlsx), and choose that.',
  file_cut_short: 'This file is cut short or damaged. Export or download it again.',
  file_stray_quote:
    'A quotation mark opens and never closes, so the file may be cut short. Export it again, or mend that row.',
  archive_too_large: 'This archive is larger than any that Rafta makes, so it wasn’t opened.',
  archive_too_new: 'A newer version of Rafta made this archive. Update the app to restore it.',
  file_unreadable:
    'This file couldn’t be opened. If it’s in cloud storage, download it to this device first.',
  export_failed: 'The file couldn’t be made. Free up some space and try again.',
};

export const tr: typeof en = {
  file_too_large: 'Bu dosya çok büyük. 50 MB’ın altında parçalara bölüp her birini ayrı aktar.',
  file_too_long: 'Bu dosyada 100.000’den fazla kitap var; bir kütüphaneye bu kadarı sığmaz.',
  file_empty: 'Bu dosyada hiç kitap yok.',
  file_unsupported:
    'Bu bir kitap tablosu, vurgu dosyası ya da Rafta arşivi değil. Listeni CSV veya Excel çalışma kitabı (xlsx) olarak kaydedip onu seç.',
  file_cut_short: 'Bu dosya yarım kalmış ya da bozulmuş. Yeniden dışa aktar veya indir.',
  file_stray_quote:
    'Açılan bir tırnak işareti kapanmıyor; dosya yarım kalmış olabilir. Yeniden dışa aktar ya da o satırı düzelt.',
  archive_too_large: 'Bu arşiv Rafta’nın oluşturabileceğinden büyük olduğu için açılmadı.',
  archive_too_new:
    'Bu arşiv Rafta’nın daha yeni bir sürümüyle oluşturulmuş. Geri yüklemek için uygulamayı güncelle.',
  file_unreadable: 'Bu dosya açılamadı. Bulutta duruyorsa önce bu cihaza indir.',
  export_failed: 'Dosya oluşturulamadı. Biraz yer açıp yeniden dene.',
};
