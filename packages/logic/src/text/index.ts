export * from './fold';
export * from './sortKey';
export * from './words';
