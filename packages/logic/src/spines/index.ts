export * from './layOutShelf';
export { worthOf } from './lettering';
export * from './matchSpines';
export { shelfAdvice, type SeenSpine } from './seenSpines';
export * from './shelfReading';
export * from './spinePicture';
export type { SpineCandidate } from './works';
