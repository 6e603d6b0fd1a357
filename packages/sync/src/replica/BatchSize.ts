import { clamp } from 'es-toolkit';

/** About six seconds at 20 kbit/s. */
const MIN_CHARACTERS = 16_000;
const QUICK_MS = 10_000;

/** How much JSON one request may carry. It shrinks after a failure, and grows on a quick link. */
export class BatchSize {
  characters: number;

  constructor(
    first: number,
    private readonly max: number,
    private readonly now: () => number,
  ) {
    this.characters = Math.min(first, max);
  }

  /** Runs a request. One that `wasFull` shows what the link can carry. */
  async measure<Reply>(
    request: () => Promise<Reply>,
    wasFull: (reply: Reply) => boolean,
  ): Promise<Reply> {
    const startedAt = this.now();
    try {
      const reply = await request();
      if (wasFull(reply) && this.now() - startedAt < QUICK_MS) this.scale(2);
      return reply;
    } catch (error) {
      this.scale(1 / 4);
      throw error;
    }
  }

  private scale(factor: number): void {
    this.characters = clamp(Math.round(this.characters * factor), MIN_CHARACTERS, this.max);
  }
}
