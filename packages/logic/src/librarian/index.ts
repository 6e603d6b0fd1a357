export * from './choosePassages';
export * from './citations';
export * from './matching';
export * from './passages';
export * from './quota';
export * from './reads';
