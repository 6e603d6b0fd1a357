/** Long enough that a moment out of focus does not count as a new scan. */
const OUT_OF_VIEW_MS = 2500;

/** A camera reports a barcode in every frame. This passes each on once, when it comes into view. */
export function newSightings(): (codes: readonly string[], now: number) => string[] {
  const lastSeen = new Map<string, number>();
  return (codes, now) =>
    codes.filter((code) => {
      const isNew = now - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW_MS;
      lastSeen.set(code, now);
      return isNew;
    });
}
