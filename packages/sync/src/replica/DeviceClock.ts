import type { Change } from '../records/types';
import type { StoreHeader } from './storeHeader';

/** Stamps run a millisecond ahead for each change of a large save, which is no sign of trouble. */
const MAX_LEAD_MS = 60_000;

const instant = (time: number): string => new Date(time).toISOString();

/** One reading of the device's clock, held against the stamps that it has made and seen. */
export class DeviceClock {
  private readonly now: number;

  constructor(
    private readonly header: StoreHeader,
    reading: number,
  ) {
    this.now = Math.max(reading, header.latestPulledAt + 1);
  }

  /**
   * The time for the next save. Stamps from a clock that was ahead are left behind, but only once
   * no change is pending, since a device's changes must keep their order. Until then `madeAt`
   * carries the true time.
   */
  nextStamp(hasPending: () => boolean): { firstTime: number; madeAt?: string } {
    const firstTime = Math.max(this.now, this.header.latestStampAt + 1);
    if (!this.isAhead(firstTime)) return { firstTime };
    return hasPending() ? { firstTime, madeAt: instant(this.now) } : { firstTime: this.now };
  }

  /** A change made while the clock was ahead gets the earliest time that it can have been made. */
  withEstimate<E extends string>(change: Change<E>): Change<E> {
    if (!this.isAhead(Date.parse(change.madeAt ?? change.at))) return change;
    return { ...change, madeAt: instant(this.header.latestPulledAt + 1) };
  }

  private isAhead(time: number): boolean {
    return time > this.now + MAX_LEAD_MS;
  }
}
