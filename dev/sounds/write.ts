// Synthesises the app's sounds: node --import tsx dev/sounds/write.ts
import { writeFileSync } from 'node:fs';
import { Mp3Encoder } from '@breezystack/lamejs';
import { fileOf, MIXES } from './mixes';
import { music } from './music';
import { cat, clock, fireplace } from './room';
import { ease, RATE, render, shaped, type Signal } from './signal';

const KILOBITS = 40;
const EDGE_SECONDS = 0.04;

/** Players pause for a moment where they repeat, so a loop starts and ends in silence. */
function loopOf(parts: Signal[]): Signal {
  const seconds = Math.max(...parts.map(({ length }) => length)) / RATE;
  const mixed = render(seconds, (_, index) =>
    parts.reduce((sum, part) => sum + (part[index % part.length] ?? 0), 0),
  );
  return shaped(mixed, (time) => ease(Math.min(time, seconds - time) / EDGE_SECONDS));
}

function encode(signal: Signal): Buffer {
  const encoder = new Mp3Encoder(1, RATE, KILOBITS);
  const samples = Int16Array.from(signal, (sample) => Math.round(sample * 0x7fff));
  return Buffer.concat([Buffer.from(encoder.encodeBuffer(samples)), Buffer.from(encoder.flush())]);
}

const voices = { music: music(), cat: cat(), fireplace: fireplace(), clock: clock() };
for (const mix of MIXES) {
  writeFileSync(fileOf(mix), encode(loopOf(mix.map((sound) => voices[sound]))));
}
