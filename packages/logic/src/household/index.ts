export * from './owners';
export * from './sharing';
