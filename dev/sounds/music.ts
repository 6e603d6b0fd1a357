import {
  addAt,
  atLevel,
  ease,
  inRoom,
  render,
  seededChance,
  shaped,
  silence,
  TAU,
  type Signal,
} from './signal';

const SECONDS = 64;
const BEAT = 0.98;
const BEATS_PER_BAR = 8;

/** Eight slow bars in F, as MIDI notes: a broken chord, and a tune from the fourth beat on. */
const BARS = [
  { chord: [53, 60, 64, 69], tune: [72, null, 76, 74] },
  { chord: [50, 57, 60, 65], tune: [72, null, 69, null] },
  { chord: [46, 53, 57, 62], tune: [69, 72, 74, null] },
  { chord: [48, 55, 62, 64], tune: [67, null, null, 69] },
  { chord: [45, 52, 60, 67], tune: [72, null, 76, 79] },
  { chord: [46, 53, 62, 69], tune: [77, null, 74, null] },
  { chord: [48, 55, 58, 65], tune: [74, 72, null, 67] },
  { chord: [41, 53, 60, 69], tune: [65] },
];

const hertzOf = (note: number): number => 440 * 2 ** ((note - 69) / 12);

/** A string struck with felt: few overtones, and the higher ones die first. */
function key(note: number): Signal {
  const [seconds, hertz] = [7, hertzOf(note)];
  const ring = 2.2 * (220 / hertz) ** 0.4;
  const tone = render(seconds, (time) =>
    [1, 0.38, 0.14, 0.06, 0.02].reduce((sum, gain, index) => {
      const overtone = hertz * (index + 1) * (1 + 0.0002 * index ** 2);
      const fading = Math.exp((-time * (1 + 0.7 * index)) / ring);
      return sum + gain * fading * Math.sin(TAU * overtone * time);
    }, 0),
  );
  return shaped(tone, (time) => ease(time / 0.014) * ease((seconds - time) / 2.5));
}

/** A held tone that swells under a bar. */
function pad(note: number): Signal {
  const [seconds, hertz] = [BEAT * BEATS_PER_BAR + 1, hertzOf(note)];
  return render(
    seconds,
    (time) =>
      (Math.sin(TAU * hertz * time) + 0.4 * Math.sin(TAU * hertz * 1.002 * time)) *
      ease(time / 3) *
      ease((seconds - time) / 3),
  );
}

export function music(): Signal {
  const chance = seededChance(4);
  const piece = silence(SECONDS);
  BARS.forEach(({ chord, tune }, bar) => {
    const onBeat = (beat: number): number =>
      (bar * BEATS_PER_BAR + beat) * BEAT + chance(0.1, 0.14);
    chord.forEach((note, step) => {
      addAt(piece, onBeat(step * 0.75), key(note), chance(0.5, 0.62));
      if (step > 0) addAt(piece, onBeat(0), pad(note), 0.05);
    });
    tune.forEach((note, step) => {
      if (note !== null) addAt(piece, onBeat(3.5 + step), key(note), chance(0.6, 0.75));
    });
  });
  const played = shaped(inRoom(piece, 2.2, 0.45), (time) => ease((SECONDS - time) / 2.5));
  return atLevel(played, -26);
}
