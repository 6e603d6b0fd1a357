/** Durations are in milliseconds. */
export const motion = {
  quick: 140,
  /** Between one modal leaving and the next arriving. */
  handover: 50,
  hold: 250,
  springBack: 350,
  zoom: 260,
  /** The longest gap between the two taps of a double tap. */
  doubleTap: 500,
  pulse: 700,
  toast: 3000,
  toastWithAction: 10_000,
  /** A long message stays for as long as it takes to read. */
  toastPerLetter: 60,
  liftScale: 1.05,
} as const;
