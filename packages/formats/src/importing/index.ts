export { readDate, type DateOrder } from './cells/dates';
export * from './columns';
export { MATCHABLE_FIELDS, type Field } from './formats/format';
export * from './openFile';
export * from './preview';
export type { Entry, ImportedBook, Problem } from './rows/entry';
export { importEdits } from './saving/importEdits';
export { newImportRun, type ImportRun } from './saving/importRun';
export { undoImport, type ImportUndo } from './saving/undoImport';
export type { Sheet, Table } from './table/findHeader';

// The operator's catalogue loader reads its cells by the same rules.
export { readIsbnCells } from './cells/isbnCell';
export { readLanguage } from './cells/languages';
export { readNames } from './cells/names';
export { readCount, readYear } from './cells/numbers';
export { bareCell, clip, meansNothing, vocabulary } from './cells/text';
export { separatorOf } from './table/delimited';
export { findHeader, MAX_HEADER_ROW } from './table/findHeader';
