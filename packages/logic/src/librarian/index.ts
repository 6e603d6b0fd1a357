export * from './choosePassages';
export * from './citations';
export * from './matching';
export * from './reads';
