export * from './days';
export * from './zone';
