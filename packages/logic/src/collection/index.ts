export * from './names';
export * from './renaming';
export * from './sameWork';
export * from './seriesVolumes';
export * from './suggestions';
export * from './verdict';
export * from './wishedBooks';
