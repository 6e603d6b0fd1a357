export * from './glyphSheet';
export * from './inkRuns';
export * from './setTitle';
