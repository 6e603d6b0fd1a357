export { readDate, type DateOrder } from './cells/dates';
export type { NamedPlace } from './cells/places';
export * from './choice';
export * from './columns';
export { MATCHABLE_FIELDS, type Field } from './formats/format';
export * from './highlights/highlightEdits';
export * from './highlights/previewHighlights';
export type { HighlightFile, HighlightSkip } from './highlights/readers/HighlightFile';
export * from './openFile';
export * from './preview';
export type { Entry, ImportedBook, Problem } from './rows/entry';
export type { BlankPlaces } from './rows/places';
export { importEdits, type ChosenRow } from './saving/importEdits';
export type { Difference, Merge, MergeField } from './saving/planMerge';
export { idsOf, newImportRun, type ImportRun } from './saving/importRun';
export { revisionsToKeep, undoImport, type ImportUndo } from './saving/undoImport';
export type { Sheet, Table } from './table/findHeader';

// The operator's catalogue loader reads its cells by the same rules.
export { readIsbnCells } from './cells/isbnCell';
export { readLanguage } from './cells/languages';
export { readNames } from './cells/names';
export { readCount, readYear } from './cells/numbers';
export { bareCell, clip, meansNothing, vocabulary } from './cells/text';
export { separatorOf } from './table/delimited';
export { findHeader, MAX_HEADER_ROW } from './table/findHeader';
