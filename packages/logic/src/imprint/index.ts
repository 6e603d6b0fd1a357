export * from './fillForm';
export { IMPRINT_FIELDS, type Imprint, type ImprintField } from './findings';
export * from './knownNames';
export { imprintLines, type ImprintLine } from './lines';
export * from './printedIsbn';
export * from './readImprint';
export * from './recognisePage';
