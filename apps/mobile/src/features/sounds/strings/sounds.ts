export const en = {
  title: 'Sounds',
  roomSounds: 'Room sounds',
  roomSoundsHint: 'A cat, a fireplace and a clock',
  music: 'Soft music',
  musicHint: 'A slow piano while you read',
  note: 'Choose among them in the PDF reader or on the timer. Your rooms play the sounds of their own objects.',
  failed: 'The sound could not be played.',
  name: { music: 'Music', cat: 'Cat', fireplace: 'Fireplace', clock: 'Clock' },
};

export const tr: typeof en = {
  title: 'Sesler',
  roomSounds: 'Oda sesleri',
  roomSoundsHint: 'Kedi, şömine ve saat',
  music: 'Hafif müzik',
  musicHint: 'Okurken sakin bir piyano ezgisi',
  note: 'Hangilerinin çalacağını PDF okurken ya da süre tutarken seçersin. Odalarında ise oradaki eşyaların sesi duyulur.',
  failed: 'Ses çalınamadı.',
  name: { music: 'Müzik', cat: 'Kedi', fireplace: 'Şömine', clock: 'Saat' },
};
