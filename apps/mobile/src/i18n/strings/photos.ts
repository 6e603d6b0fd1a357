export const en = {
  camera: 'Take a photo',
  gallery: 'Choose from photos',
  settings: 'Allow the camera in Settings',
  denied: 'Rafta isn’t allowed to use the camera. You can choose a photo instead.',
  noCamera: 'This device has no camera to use. You can choose a photo instead.',
};

export const tr: typeof en = {
  camera: 'Fotoğraf çek',
  gallery: 'Fotoğraflardan seç',
  settings: 'Ayarlar’dan kameraya izin ver',
  denied: 'Rafta’nın kamerayı kullanma izni yok. Bunun yerine bir fotoğraf seçebilirsin.',
  noCamera: 'Bu cihazda kullanılabilir bir kamera yok. Bunun yerine bir fotoğraf seçebilirsin.',
};
