export const en = {
  title: 'Cover',
  add: 'Add a cover photo',
  change: 'Change the cover',
  remove: 'Remove the cover',
  refused: 'A picture of “{{title, short}}” wasn’t saved. {{reason}}',
};

export const tr: typeof en = {
  title: 'Kapak',
  add: 'Kapak fotoğrafı ekle',
  change: 'Kapağı değiştir',
  remove: 'Kapağı kaldır',
  refused: '“{{title, short}}” kitabının bir fotoğrafı kaydedilemedi. {{reason}}',
};
