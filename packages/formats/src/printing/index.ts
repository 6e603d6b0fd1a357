export * from './labelSheet';
export * from './printout';
