// The glyph sheet's pixels as text. A small letter is a run of blank ones, a digit a run of full
// ones, and a capital one pixel of grey. Inflating them takes four times as long without a JIT.

/** Sixteen greys are as smooth to the eye as 256. */
const GREY_STEP = 17;
const FULL = 255;

/** The character code that each kind counts from. */
const BLANKS = 'a'.charCodeAt(0) - 1;
const GREYS = 'A'.charCodeAt(0) - 1;
const FULLS = '0'.charCodeAt(0);
const LONGEST = { blank: 26, full: 9 };

export function packInk(ink: Uint8Array): string {
  const pixels = ink.map((value) => Math.round(value / GREY_STEP) * GREY_STEP);
  let runs = '';
  for (let at = 0; at < pixels.length;) {
    const value = pixels[at] ?? 0;
    const take = (most: number): number => {
      const start = at;
      while (at - start < most && pixels[at] === value) at += 1;
      return at - start;
    };
    if (value === 0) runs += String.fromCharCode(BLANKS + take(LONGEST.blank));
    else if (value === FULL) runs += String.fromCharCode(FULLS + take(LONGEST.full));
    else {
      runs += String.fromCharCode(GREYS + value / GREY_STEP);
      at += 1;
    }
  }
  return runs;
}

export function unpackInk(runs: string, length: number): Uint8Array {
  const pixels = new Uint8Array(length);
  for (let index = 0, at = 0; index < runs.length; index += 1) {
    const code = runs.charCodeAt(index);
    if (code > BLANKS) at += code - BLANKS;
    else if (code > GREYS) pixels[at++] = (code - GREYS) * GREY_STEP;
    else pixels.fill(FULL, at, (at += code - FULLS));
  }
  return pixels;
}
