export * from './dailyQuote';
export * from './lockScreenTimer';
export * from './shapes';
