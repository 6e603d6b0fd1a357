export * from './dropTarget';
export * from './furniture';
export * from './location';
export * from './ordered';
export * from './placement';
export * from './shelfLayout';
export * from './sparseOrder';
export * from './spine';
