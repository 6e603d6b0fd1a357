export * from './boughtWishes';
export * from './links';
export * from './twinWishes';
export * from './wishes';
