export * from './layOutShelf';
export * from './matchSpines';
export * from './shelfReading';
export * from './spinePicture';
export type { SpineCandidate } from './works';
