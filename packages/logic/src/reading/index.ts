export * from './days';
export * from './goals';
export * from './log';
export * from './sessionDays';
export * from './streak';
export * from './timer';
export * from './zone';
