export * from './pageLines';
export * from './passages';
export * from './review';
