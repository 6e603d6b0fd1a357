export * from './filing';
export * from './fold';
export * from './hashOf';
export * from './shorten';
export * from './sortKey';
