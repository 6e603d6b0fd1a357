import {
  addAt,
  atLevel,
  ease,
  filtered,
  inRoom,
  RATE,
  render,
  seededChance,
  shaped,
  silence,
  TAU,
  type Signal,
} from './signal';

const SECONDS = 32;
/** No crack may startle someone who is reading. */
const LOUDEST_SNAP = 0.18;

/** A purr is about 26 soft pulses a second, a little higher and fainter on the breath in. */
export function cat(): Signal {
  const chance = seededChance(1);
  const purr = silence(SECONDS);

  function breath(seconds: number, pulses: number, throat: number): Signal {
    let phase = 0;
    const flutter = render(seconds, (time) => {
      phase = (phase + (pulses * (1.04 - (0.08 * time) / seconds)) / RATE) % 1;
      const pulse = ease(phase / 0.08) * Math.exp(-5 * phase);
      return pulse * (0.22 * Math.sin(TAU * 5 * phase) + chance(-1, 1));
    });
    // A phone's speaker gives nothing of the fundamental, so the throat's tone carries it.
    const voiced = filtered(filtered(flutter, 'band', throat, 0.9), 'low', 900);
    return shaped(voiced, (time) => ease(time / 0.25) * ease((seconds - time) / 0.5));
  }

  const cycle = SECONDS / 10;
  for (let count = 0; count < 10; count += 1) {
    const [start, inward] = [count * cycle, chance(1.15, 1.35)];
    addAt(purr, start + 0.05, breath(inward, chance(27, 28.5), 360), chance(0.5, 0.65));
    const outward = breath(cycle - inward - 0.1, chance(23.5, 25), 250);
    addAt(purr, start + inward + 0.05, outward, chance(0.85, 1));
  }
  return atLevel(purr, -30);
}

export function fireplace(): Signal {
  const chance = seededChance(2);
  const noise = (seconds: number): Signal => render(seconds, () => chance(-1, 1));

  const flames = atLevel(filtered(filtered(noise(SECONDS), 'band', 170, 0.5), 'low', 700), -35);
  addAt(flames, 0, atLevel(filtered(noise(SECONDS), 'band', 2600), -54));
  const flicker = (time: number): number =>
    1 + 0.22 * Math.sin(0.9 * time) + 0.15 * Math.sin(2.3 * time + 1) + 0.1 * Math.sin(7.1 * time);
  // The flames sink into a lull where the loop turns, while the embers crackle on.
  const fire = shaped(
    flames,
    (time) => flicker(time) * Math.sqrt(ease(time / 0.7) * ease((SECONDS - time) / 0.9)),
  );

  const embers = silence(SECONDS);
  for (let time = 0.06; time < SECONDS - 0.12;) {
    const strength = 0.12 + chance(0, 1) ** 6;
    const ring = chance(0.001, 0.002) + 0.004 * strength;
    const snap = shaped(noise(0.06), (since) => Math.exp(-since / ring));
    addAt(embers, time, filtered(snap, 'band', chance(900, 4200), chance(0.8, 2.5)), strength);
    time += chance(0, 1) < 0.55 ? chance(0.008, 0.05) : chance(0.06, 0.36);
  }
  const crackle = atLevel(inRoom(embers, 0.25, 0.4), -41);
  addAt(
    fire,
    0,
    crackle.map((sample) => LOUDEST_SNAP * Math.tanh(sample / LOUDEST_SNAP)),
  );
  return fire;
}

/** A pendulum in a wooden case: a tick, then a lower tock. */
export function clock(): Signal {
  const chance = seededChance(3);
  const beats = silence(SECONDS);
  const modes = [
    { hertz: 410, ring: 0.022, gain: 0.6 },
    { hertz: 930, ring: 0.013, gain: 1 },
    { hertz: 1710, ring: 0.008, gain: 0.6 },
    { hertz: 3150, ring: 0.004, gain: 0.35 },
  ];
  for (let second = 0; second < SECONDS; second += 1) {
    const pitch = (second % 2 ? 0.8 : 1) * chance(0.99, 1.01);
    const knock = render(0.2, (time) =>
      modes.reduce(
        (sum, { hertz, ring, gain }) =>
          sum + gain * Math.sin(TAU * hertz * pitch * time) * Math.exp(-time / ring),
        chance(-0.5, 0.5) * Math.exp(-time / 0.002),
      ),
    );
    addAt(beats, second + 0.4, knock, chance(0.9, 1));
    addAt(beats, second + 0.428, knock, 0.2);
  }
  return atLevel(inRoom(filtered(beats, 'low', 4500), 0.35, 0.5), -40);
}
