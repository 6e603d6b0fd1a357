/** All but the commonest characters of Turkish and English text, with at least one more after it. */
const UNCOMMON_START = /[^ aeinr]./;

/**
 * Where a text holds a part. On Hermes, `indexOf` slows down at each occurrence of the part's first
 * character, so it is given the part from an uncommon one on.
 */
export function placesOf(text: string, part: string): number[] {
  const skipped = Math.max(0, part.search(UNCOMMON_START));
  const tail = part.slice(skipped);
  const first = part[0];
  const places: number[] = [];
  for (let at = text.indexOf(tail, skipped); at >= 0; at = text.indexOf(tail, at + 1)) {
    const start = at - skipped;
    if (skipped === 0 || (text[start] === first && (skipped === 1 || text.startsWith(part, start))))
      places.push(start);
  }
  return places;
}

const MAX_RECENT_ANCHORS = 4;

/** Finds anchors in one text, and keeps their places for the keystrokes that follow. */
export class PlaceCache {
  /** The starts of words: an index that grows as it is asked for. */
  private readonly wordStarts = new Map<string, number[]>();
  private readonly recent = new Map<string, number[]>();

  constructor(private readonly text: string) {}

  find(anchor: string): number[] {
    const isWordStart = anchor[0] === ' ' && anchor.length <= 3;
    const cache = isWordStart ? this.wordStarts : this.recent;
    let places = cache.get(anchor);
    if (places) return places;
    const wider = cache.get(anchor.slice(0, -1));
    places = wider ? this.narrow(wider, anchor) : placesOf(this.text, anchor);
    if (this.recent.size >= MAX_RECENT_ANCHORS) this.recent.clear();
    cache.set(anchor, places);
    return places;
  }

  /** `places` are those of the anchor without its last character. */
  private narrow(places: number[], anchor: string): number[] {
    const { text } = this;
    const offset = anchor.length - 1;
    const last = anchor[offset];
    const left: number[] = [];
    for (const at of places) if (text[at + offset] === last) left.push(at);
    return left;
  }
}
