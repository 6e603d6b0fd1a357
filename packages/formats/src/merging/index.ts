// What importing a table and restoring an archive share: finding a book again, and completing it.
export { findCopies } from './findCopies';
export { fingerprint, nthCopyKey } from './fingerprint';
export { mergeDetails } from './mergeDetails';
export { mayClose, missingDates, pairReads, type ReadFacts } from './pairReads';
export { looseKey, withSeries } from './comparing';
