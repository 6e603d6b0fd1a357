export * from './counts';
export * from './figures';
export * from './loans';
export * from './names';
export * from './wording';
