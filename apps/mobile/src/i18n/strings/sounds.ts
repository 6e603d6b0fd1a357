export const en = {
  title: 'Sounds',
  roomSounds: 'Room sounds',
  roomSoundsHint: 'A cat, a fireplace and a clock',
  music: 'Soft music',
  musicHint: 'A slow piano while you read',
  note: 'They play while you read, where you can choose among them. A room sounds of what stands in it.',
  failed: 'The sound could not be played.',
  name: { music: 'Music', cat: 'Cat', fireplace: 'Fireplace', clock: 'Clock' },
};

export const tr: typeof en = {
  title: 'Sesler',
  roomSounds: 'Oda sesleri',
  roomSoundsHint: 'Kedi, şömine ve saat',
  music: 'Hafif müzik',
  musicHint: 'Okurken sakin bir piyano',
  note: 'Okurken çalar; hangilerini duyacağını orada seçersin. Odalarında ise içindeki eşyaların sesi duyulur.',
  failed: 'Ses çalınamadı.',
  name: { music: 'Müzik', cat: 'Kedi', fireplace: 'Şömine', clock: 'Saat' },
};
