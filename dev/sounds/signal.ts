import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export const RATE = 24_000;
export const TAU = 2 * Math.PI;

export type Signal = Float32Array;
export type Chance = (low: number, high: number) => number;

export function seededChance(seed: number): Chance {
  const generator = xoroshiro128plus(seed);
  const steps = 2 ** 24;
  return (low, high) =>
    low + ((high - low) * unsafeUniformIntDistribution(0, steps, generator)) / steps;
}

export const render = (seconds: number, at: (time: number, index: number) => number): Signal =>
  new Float32Array(Math.round(seconds * RATE)).map((_, index) => at(index / RATE, index));

export const silence = (seconds: number): Signal => new Float32Array(seconds * RATE);

export const shaped = (signal: Signal, gain: (time: number) => number): Signal =>
  signal.map((sample, index) => sample * gain(index / RATE));

/** Rises smoothly from 0 to 1 as `x` does. */
export const ease = (x: number): number =>
  Math.sin((Math.min(1, Math.max(0, x)) * Math.PI) / 2) ** 2;

export function addAt(target: Signal, time: number, sound: Signal, gain = 1): void {
  const part = target.subarray(Math.round(time * RATE)).subarray(0, sound.length);
  part.set(part.map((sample, index) => sample + gain * (sound[index] ?? 0)));
}

/** A two-pole state-variable filter. */
export function filtered(signal: Signal, pass: 'low' | 'band', hertz: number, q = 0.7): Signal {
  const g = Math.tan((Math.PI * hertz) / RATE);
  let [bandState, lowState] = [0, 0];
  return signal.map((sample) => {
    const band = (bandState + g * (sample - lowState)) / (1 + g * (g + 1 / q));
    const low = lowState + g * band;
    [bandState, lowState] = [2 * band - bandState, 2 * low - lowState];
    return pass === 'low' ? low : band / q;
  });
}

const ECHO_SECONDS = [0.0297, 0.0371, 0.0411, 0.0437, 0.0533, 0.0619, 0.0731, 0.0893];

/** Adds a room whose echoes take `decay` seconds to die, the high ones sooner. */
export function inRoom(dry: Signal, decay: number, wetness: number): Signal {
  const mixed = dry.slice();
  for (const seconds of ECHO_SECONDS) {
    const line = new Float32Array(Math.round(seconds * RATE));
    const feedback = 0.001 ** (seconds / decay);
    let dulled = 0;
    const echoes = dry.map((sample, index) => {
      dulled += 0.6 * ((line[index % line.length] ?? 0) - dulled);
      line[index % line.length] = sample + feedback * dulled;
      return dulled;
    });
    addAt(mixed, 0, echoes, wetness / ECHO_SECONDS.length);
  }
  return mixed;
}

/** The mean level, in decibels below full scale. */
export const levelOf = (signal: Signal): number =>
  10 * Math.log10(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);

export function atLevel(signal: Signal, decibels: number): Signal {
  const gain = 10 ** ((decibels - levelOf(signal)) / 20);
  return signal.map((sample) => sample * gain);
}
