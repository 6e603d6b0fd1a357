import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  chance(percent: number): boolean;
  pick<T>(items: readonly T[]): T;
  id(): string;
}

export function seededRandom(seed: number): Random {
  const source = xoroshiro128plus(seed);
  // The first draws of neighbouring seeds are nearly alike.
  source.unsafeJump?.();
  const int = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, source);
  const hex = (digits: number): string =>
    int(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  return {
    int,
    chance: (percent) => int(1, 100) <= percent,
    pick: <T>(items: readonly T[]): T => items[int(0, items.length - 1)] as T,
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
  };
}
