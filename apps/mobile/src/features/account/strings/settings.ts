export const en = {
  title: 'Settings',
  appearance: 'Appearance',
  scheme: { title: 'Theme', dark: 'Dark', light: 'Light', system: 'System' },
  accent: {
    title: 'Accent colour',
    amber: 'Amber',
    violet: 'Violet',
    rose: 'Rose',
    teal: 'Teal',
    sky: 'Sky',
    lime: 'Lime',
  },
  language: {
    title: 'Language',
    label: 'App language',
    tr: 'Türkçe',
    en: 'English',
    system: 'Device',
  },
};

export const tr: typeof en = {
  title: 'Ayarlar',
  appearance: 'Görünüm',
  scheme: { title: 'Tema', dark: 'Koyu', light: 'Açık', system: 'Sistem' },
  accent: {
    title: 'Vurgu rengi',
    amber: 'Kehribar',
    violet: 'Menekşe',
    rose: 'Gül',
    teal: 'Turkuaz',
    sky: 'Gök',
    lime: 'Fıstık',
  },
  language: { title: 'Dil', label: 'Uygulama dili', tr: 'Türkçe', en: 'English', system: 'Cihaz' },
};
