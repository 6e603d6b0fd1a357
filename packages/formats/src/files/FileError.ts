const REASONS = {
  file_too_large: 'The file is above 50 MB, or unpacks to more than can be read.',
  file_too_long: 'The file holds more than 100,000 books.',
  file_empty: 'The file holds no books.',
  file_unsupported:
    'The file is not a CSV, TSV, xlsx, xls or ods table, a file of highlights, or an archive of this app.',
  file_cut_short: 'The file is cut short or damaged.',
  file_stray_quote: 'A quotation mark in this row is never closed, so the file may be cut short.',
  archive_too_large: 'The archive is above 300 MB, or unpacks to more than can be read.',
  archive_too_new: 'The archive was made by a newer version of the app.',
};

export type FileErrorCode = keyof typeof REASONS;

/** Why a whole file cannot be read. */
export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly row?: number,
  ) {
    super(row === undefined ? REASONS[code] : `Row ${row}: ${REASONS[code]}`);
  }
}
