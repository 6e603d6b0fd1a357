export * from './links';
export * from './prices';
export * from './shares';
export * from './wishForm';
