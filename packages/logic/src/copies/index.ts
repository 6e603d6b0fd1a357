export * from './findDuplicates';
export * from './mergeBooks';
export type { Differences } from './mergeDetails';
export * from './parting';
