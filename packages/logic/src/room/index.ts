export * from './books';
export * from './daylight';
export * from './layout';
export * from './objects';
export * from './perspective';
export * from './sight';
export * from './steps';
export * from './Walker';
