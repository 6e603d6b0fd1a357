export * from './glyphSheet';
export * from './setTitle';
