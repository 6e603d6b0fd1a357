import sharp from 'sharp';

/** A small JPEG that names its photographer, as a camera's would. */
export const shelfPicture = () =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: 'tan' } })
    .withExif({ IFD0: { Artist: 'Ev sahibi' } })
    .jpeg()
    .toBuffer();
