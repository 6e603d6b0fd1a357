import { clamp } from 'es-toolkit';

const STEP_MS = 12;
/** A step has a fixed cost too, which a smaller one would mostly consist of. */
const LEAST_SHARE = 0.3;
const FASTEST_GROWTH = 1.25;

/**
 * Sizes the steps of one kind of long work. While other requests wait for them, they shrink to what
 * this machine does in a few milliseconds, however slow or busy it is.
 */
export class Pace {
  private share = 1;

  /** How many items to take next, where an idle server would take `most`. */
  size(most: number): number {
    return Math.ceil(most * this.share);
  }

  record(stepMs: number, isContended: boolean): void {
    const growth = isContended ? Math.min(STEP_MS / stepMs, FASTEST_GROWTH) : FASTEST_GROWTH;
    this.share = clamp(this.share * growth, LEAST_SHARE, 1);
  }
}
