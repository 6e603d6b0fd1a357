import { NOTES } from '../../../server/modules/status/check';

const en = {
  sections: {
    server: { title: 'This server', lead: 'Measured each time this page opens.' },
    services: { title: 'Services', lead: 'Each gets a test request, at most every five minutes.' },
  },
  checks: {
    database: 'Database',
    disk: 'Disk',
    backups: 'Backups',
    jobs: 'Recurring jobs',
    mail: 'Mail',
    source: 'Catalogue',
    model: 'Librarian’s model',
  },
  states: { checking: 'Checking', ok: 'OK', warning: 'Warning', failed: 'Failed' },
  facts: {
    engine: 'Engine',
    size: 'Size',
    readers: 'Readers',
    freeForData: 'Free for data',
    freeForBackups: 'Free for backups',
    lastGoodBackup: 'Last good backup',
    backupsKept: 'Kept',
    jobs: 'Jobs',
    lastRun: 'Last run',
    failing: 'Failing',
    overdue: 'Overdue',
    server: 'Server',
    sender: 'Sender',
    results: 'Results of a test search',
    provider: 'Provider',
  },
  unanswered: 'The check ended with an error. Pass this on to the operator:',
  notes: NOTES,
};

const tr: typeof en = {
  sections: {
    server: { title: 'Bu sunucu', lead: 'Sayfa her açıldığında ölçülür.' },
    services: {
      title: 'Hizmetler',
      lead: 'Her birine en çok beş dakikada bir deneme isteği gider.',
    },
  },
  checks: {
    database: 'Veritabanı',
    disk: 'Disk',
    backups: 'Yedekler',
    jobs: 'Düzenli işler',
    mail: 'E-posta',
    source: 'Katalog',
    model: 'Kütüphanecinin modeli',
  },
  states: { checking: 'Deneniyor', ok: 'Sorunsuz', warning: 'Uyarı', failed: 'Arıza' },
  facts: {
    engine: 'Tür',
    size: 'Boyut',
    readers: 'Okur sayısı',
    freeForData: 'Veri için boş',
    freeForBackups: 'Yedek için boş',
    lastGoodBackup: 'Son sağlam yedek',
    backupsKept: 'Saklanan',
    jobs: 'İş sayısı',
    lastRun: 'Son çalışma',
    failing: 'Başarısız',
    overdue: 'Geciken',
    server: 'Sunucu',
    sender: 'Gönderen',
    results: 'Deneme aramasının sonuçları',
    provider: 'Sağlayıcı',
  },
  unanswered: 'Deneme hatayla bitti. Bunu işletmeciye ilet:',
  notes: {
    diskLow: 'Bir diskteki boş yer 1 GB’tan ya da veritabanının boyutundan az.',
    diskFull: 'Bir diskte 100 MB’tan az yer kaldı. Hemen yer açılmalı.',
    backupsOff: 'RAFTA_BACKUP_DAYS 0 olduğu için günlük yedek alınmıyor.',
    noBackup: 'Henüz yedek yok. Sunucu çalıştığı her gün bir yedek alır.',
    backupOld: 'Son sağlam yedek iki günden eski.',
    backupFailed: 'Son günlük yedek alınamadı. Nedeni sunucu günlüğünde yazıyor.',
    logBehind:
      'Kaldırılan erişimlerin kaydı yok ya da eksik. Tüm sunucular aynı yedek klasörüne yazmalı.',
    jobsFailed: 'Bir iş son çalışmasında başarısız oldu. Nedeni sunucu günlüğünde yazıyor.',
    jobsOverdue: 'Bir iş bir saatten fazla gecikti. Ya takıldı ya da çalışan sunucu yok.',
    modelOff: 'Model ayarlanmadığı için kütüphaneci kapalı.',
  },
};

export const STATUS_STRINGS = { en, tr };
