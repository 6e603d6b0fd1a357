export * from './excerpt';
export * from './librarySearch';
