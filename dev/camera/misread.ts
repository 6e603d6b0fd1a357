import type { TextLine } from '@rafta/logic/spines';
import { deburr } from 'es-toolkit';
import type { Random } from '../demo/random';

/** A line as an engine might give it: no accents, l for ı, and some spaces and letters lost. */
export function misread(line: TextLine, random: Random): TextLine {
  const letters = [...deburr(line.text.replaceAll('ı', 'l'))];
  const text = letters.filter((letter) => !random.chance(letter === ' ' ? 30 : 4)).join('');
  return { ...line, text };
}
