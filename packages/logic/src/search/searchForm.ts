import { memoize } from 'es-toolkit';
import { respell } from '../text';

/** Parts the texts that are searched as one string. No stored text can hold it. */
export const SEPARATOR = '\0';

/** Cedilla, diaeresis, dot, breve and circumflex. */
const COMMON_MARKS = ['\u0327', '\u0308', '\u0307', '\u0306', '\u0302'];
const UNUSUAL = /[^a-z0-9 \0]/g;

const plainForm = memoize((character: string): string => {
  if (/[\p{M}\u00ad]/u.test(character)) return '';
  const isLetter = /[\p{L}\p{N}]/u.test(character) && !/[ʻʼʾʿ]/.test(character);
  return isLetter ? respell(character) : ' ';
});

/**
 * Small letters without accents, and spaces for all else. It is made for long strings: on Hermes
 * each match of a pattern is dear, so the frequent characters are replaced without one.
 */
export const searchForm = (text: string): string =>
  COMMON_MARKS.reduce((rest, mark) => rest.replaceAll(mark, ''), text.normalize('NFKD'))
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(UNUSUAL, plainForm);
