export * from './counts';
export * from './figures';
export * from './names';
export * from './notices';
export * from './reasons';
