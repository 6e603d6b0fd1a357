/** The fields, in any kind of record, that may name a picture on the server. */
export const PICTURE_FIELDS = ['coverUrl', 'spineUrl'] as const;

/** All that a book holds of its photographed spine. */
export const SPINE_FIELDS = ['spineShape', 'spineUrl', 'spineColor', 'spineDrawn'] as const;

const SPINE_SUFFIX = '-spine';

/** In the upload queue and the archive, a picture's key is its record's id. A spine's is this. */
export const spineKeyOf = (bookId: string): string => bookId + SPINE_SUFFIX;

export const isSpineKey = (key: string): boolean => key.endsWith(SPINE_SUFFIX);

export const recordIdOfPicture = (key: string): string => key.replace(SPINE_SUFFIX, '');
