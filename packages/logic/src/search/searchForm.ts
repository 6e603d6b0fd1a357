import { memoize } from 'es-toolkit';
import { fold, respell } from '../text';

/** Parts the texts that are searched as one string. No stored text can hold it. */
export const SEPARATOR = '\0';

const PLAIN_RUN = /[a-z0-9 \0]*/y;

const plainForm = memoize((character: string): string => {
  if (/[\p{M}\u00ad]/u.test(character)) return '';
  const isLetter = /[\p{L}\p{N}]/u.test(character) && !/[ʻʼʾʿ]/.test(character);
  return isLetter ? respell(fold(character)) : ' ';
});

/**
 * Small letters without accents, and spaces for all else. It is made for long strings: on Hermes
 * each match of a pattern is dear, so a character is replaced everywhere when it is first met.
 */
export function searchForm(written: string): string {
  let text = written.normalize('NFKD').toLowerCase();
  PLAIN_RUN.lastIndex = 0;
  while (PLAIN_RUN.test(text) && PLAIN_RUN.lastIndex < text.length) {
    const character = text.charAt(PLAIN_RUN.lastIndex);
    const plain = plainForm(character);
    if (plain === character) PLAIN_RUN.lastIndex++;
    else text = text.replaceAll(character, plain);
  }
  return text;
}
