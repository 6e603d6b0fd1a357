export const en = {
  book_unknown:
    'The librarian doesn’t know this book well enough to summarize it. No use was spent.',
  no_books_found:
    'No titles could be read in this photo. Try closer, in good light. No use was spent.',
  quota_exceeded: 'You have no librarian uses left for now.',
  librarian_failed: 'The librarian couldn’t answer this time. No use was spent.',
  librarian_unavailable: 'The librarian is unavailable on this server.',
  librarian_timeout: 'The librarian took too long to answer. No use was spent.',
};

export const tr: typeof en = {
  book_unknown: 'Kütüphaneci bu kitabı özetleyecek kadar tanımıyor. Hakkın harcanmadı.',
  no_books_found:
    'Bu fotoğrafta hiçbir kitap adı okunamadı. İyi ışıkta, daha yakından dene. Hakkın harcanmadı.',
  quota_exceeded: 'Şimdilik kütüphaneci hakkın kalmadı.',
  librarian_failed: 'Kütüphaneci bu kez yanıt veremedi. Hakkın harcanmadı.',
  librarian_unavailable: 'Kütüphaneci bu sunucuda kullanılamıyor.',
  librarian_timeout: 'Kütüphanecinin yanıtı çok gecikti. Hakkın harcanmadı.',
};
