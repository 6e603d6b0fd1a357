export * from './feelings';
