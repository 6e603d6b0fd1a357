export * from './links';
export * from './prices';
export * from './wishes';
