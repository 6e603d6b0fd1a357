import { clip } from '@rafta/formats/importing';
import { exactNames, isTurkish, searchWords, type Listing } from '../listing';

// Folding leaves no "ç" or "ğ" in a word, so no word can be taken for one of these marks.
export const TURKISH_TERM = 'ğ';
export const exactTerm = (key: string): string => `ç${clip(key, 40)}`;

/** All that an edition can be found by. */
export const termsOf = (listing: Listing): string =>
  [
    ...searchWords(listing),
    ...exactNames(listing).map(exactTerm),
    ...listing.isbns.slice(1),
    ...(isTurkish(listing) ? [TURKISH_TERM] : []),
  ].join(' ');
