export * from './excerpt';
export * from './librarySearch';
export * from './matching';
export { searchForm } from './searchForm';
export { parseQuery, type Term } from './terms';
