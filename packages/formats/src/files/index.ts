export * from './FileError';
export * from './steps';
export * from './text';
export * from './zip';
