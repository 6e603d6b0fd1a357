export * from './chosenLines';
export * from './feelings';
export * from './passages';
export type { WritingProblem } from './prose';
export * from './readingOrder';
export * from './review';
