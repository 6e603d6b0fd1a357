import { sizeOf, type Pixels, type Quad } from '@rafta/logic/pictures';
import type { TextLine } from '@rafta/logic/spines';
import { clamp, mean } from 'es-toolkit';
import type { Network } from './network';

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 1280;
const LATIN = /^[ -~\p{Script=Latin}]?$/u;

export type ReadLine = Required<TextLine>;

/** `alphabet` has a character a line. The network's classes are a blank, those, and a space. */
export function textRecogniser(
  network: Network,
  alphabet: string,
): (photo: Pixels, corners: Quad, stretch?: number) => Promise<ReadLine> {
  const classes = ['', ...alphabet.trimEnd().split(/\r?\n/), ' '];
  // Most classes are Chinese. Without them, an odd letter is read as the nearest Latin one.
  const allowed = [...classes.keys()].filter((index) => LATIN.test(classes[index]!));

  return async (photo, corners, stretch = 1) => {
    const size = sizeOf(corners);
    const width = clamp(
      Math.round((stretch * LINE_HEIGHT * size.width) / size.height),
      32,
      MAX_LINE_WIDTH,
    );
    const steps = await network(photo, corners, { width, height: LINE_HEIGHT });
    const certainties: number[] = [];
    let text = '';
    let last = 0;
    for (let step = 0; step < steps.length; step += classes.length) {
      const best = allowed.reduce((a, b) => (steps[step + b]! > steps[step + a]! ? b : a));
      // A character lasts several steps, and a blank parts a double letter.
      if (best !== last && best !== 0) {
        text += classes[best];
        certainties.push(steps[step + best]!);
      }
      last = best;
    }
    return { text: text.trim(), corners, confidence: text.trim() ? mean(certainties) : 0 };
  };
}
