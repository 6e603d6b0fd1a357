import { countId, type Count } from './counts';

/** Caps each reader's contribution to a figure, so that nobody can skew it. */
export const MAX_PER_READER = {
  readers: 1,
  author: 1,
  topic: 1,
  reads: 10,
  pages: 3000,
  minutes: 90 * 60,
} as const;
export type FigureKind = keyof typeof MAX_PER_READER;

const FIGURE_OF_COUNT: Partial<Record<Count['kind'], FigureKind>> = {
  books: 'readers',
  author: 'author',
  topic: 'topic',
  reads: 'reads',
  finishedPages: 'pages',
  sessionPages: 'pages',
  minutes: 'minutes',
};

/** A community figure, or a change to one. */
export interface Figure {
  kind: FigureKind;
  key: string;
  label: string | null;
  readers: number;
  amount: number;
}

function contributionsOf(counts: readonly Count[]): Map<string, Figure> {
  const contributions = new Map<string, Figure>();
  for (const { key, label = null, ...count } of counts) {
    const kind = FIGURE_OF_COUNT[count.kind];
    if (!kind) continue;
    const id = countId({ kind, key });
    // Timed pages and the pages of finished books overlap, so the larger stands for both.
    const largest = Math.max(count.amount, contributions.get(id)?.amount ?? 0);
    const amount = Math.min(largest, MAX_PER_READER[kind]);
    contributions.set(id, { kind, key, label, readers: 1, amount });
  }
  return contributions;
}

/** What to add to the community's figures when one reader's counts change. */
export function figureChanges(before: readonly Count[], after: readonly Count[]): Figure[] {
  const changes = contributionsOf(after);
  for (const [id, old] of contributionsOf(before)) {
    const { readers = 0, amount = 0 } = changes.get(id) ?? {};
    changes.set(id, { ...old, readers: readers - 1, amount: amount - old.amount });
  }
  return [...changes.values()].filter(({ amount }) => amount !== 0);
}
