export * from './fold';
export * from './hashOf';
export * from './sortKey';
export * from './words';
