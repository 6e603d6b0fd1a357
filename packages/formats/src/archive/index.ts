export { ARCHIVE_LIMITS } from './format';
export { isArchive, readArchive, type Archive } from './readArchive';
export { planRestore, type Restoring } from './restore';
export { ArchiveWriter } from './ArchiveWriter';
export { withRestoredCovers } from './restoredCovers';
