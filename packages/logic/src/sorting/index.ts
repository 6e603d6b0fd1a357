export * from './keptOrder';
export * from './planSort';
export * from './shelfKeys';
