export * from './links';
export * from './wishes';
