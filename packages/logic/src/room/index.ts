export * from './books';
export * from './collision';
export * from './daylight';
export * from './layout';
export * from './objects';
export * from './perspective';
export * from './sounds';
export * from './Walker';
