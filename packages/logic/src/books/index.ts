export * from './bookForm';
export * from './deleteBook';
export * from './duplicates';
export * from './filters';
export * from './progress';
export * from './sorting';
export * from './topics';
export * from './typedValues';
