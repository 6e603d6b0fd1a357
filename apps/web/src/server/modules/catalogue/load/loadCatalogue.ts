import { statSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import type { Database } from '../../../platform/db/database';
import type { Listing } from '../listing';
import { storeEditions } from '../own/storeEditions';
import { binaryMarcRecords } from './binaryMarcRecords';
import { bytesOf, decoded, formatOf } from './catalogueFile';
import { csvRecords } from './csvRecords';
import { dumpRecords, type LoadStage } from './dumpRecords';
import { editionFilter, type FilterOptions } from './editionFilter';
import type { FileRecord } from './fileRecord';
import { marcRecords } from './marcRecords';

const EDITIONS_PER_BATCH = 1000;
const MAX_WARNINGS = 100;

const READERS = { csv: csvRecords, marcXml: marcRecords, binaryMarc: binaryMarcRecords };

export interface LoadOptions extends FilterOptions {
  encoding?: string;
}

export interface LoadProgress {
  /** Only dumps have stages after the first. */
  stage: LoadStage;
  /** How much of this stage is done, in whole percent. */
  percent: number;
  /** Records that were stored. Those that describe the same edition become one. */
  loaded: number;
  /** Records that are damaged, have no title, or are not books. */
  skipped: number;
  filteredOut: number;
  /** The first hundred. `record` is a row, a line or a MARC record's place, from 1. */
  warnings: { record: number; message: string }[];
}

function whyEmpty({ filteredOut, warnings: [first] }: LoadProgress): string {
  if (filteredOut > 0)
    return `No edition has that language or ISBN prefix, of ${filteredOut} read.`;
  return `The file holds no books.${first ? ` Record ${first.record}: ${first.message}` : ''}`;
}

/**
 * Streams files into Rafta's own catalogue. What was stored before a failure stays, and loading a
 * file again doubles nothing.
 */
export async function loadCatalogue(
  db: Database,
  files: string[],
  onProgress: (progress: LoadProgress) => void,
  options: LoadOptions = {},
): Promise<LoadProgress> {
  const accepts = editionFilter(options);
  const formats = await Promise.all(files.map(formatOf));
  const progress: LoadProgress = {
    stage: 'editions',
    percent: 0,
    loaded: 0,
    skipped: 0,
    filteredOut: 0,
    warnings: [],
  };

  function begin(stage: LoadStage, total: number): (steps: number) => void {
    let done = 0;
    return (steps) => {
      done += steps;
      const percent = Math.floor((done / total) * 100);
      if (stage === progress.stage && percent === progress.percent) return;
      onProgress({ ...Object.assign(progress, { stage, percent }) });
    };
  }

  function beginReading(
    stage: LoadStage,
    some: string[],
  ): (file: string) => AsyncGenerator<string> {
    const advance = begin(
      stage,
      sumBy(some, (file) => statSync(file).size),
    );
    // Each binary MARC record names its own encoding, so its reader judges bad bytes.
    return (file) =>
      decoded(
        bytesOf(file, advance),
        options.encoding,
        formats[files.indexOf(file)] !== 'binaryMarc',
      );
  }

  async function store(records: AsyncIterable<FileRecord>): Promise<void> {
    const batch: Listing[] = [];
    async function flush(): Promise<void> {
      await storeEditions(db, 'operator', batch);
      progress.loaded += batch.splice(0).length;
    }
    for await (const { record, listing, problems, isFilteredOut } of records) {
      if (isFilteredOut || (listing && !accepts(listing))) {
        progress.filteredOut += 1;
        continue;
      }
      for (const message of problems) {
        if (progress.warnings.length < MAX_WARNINGS) progress.warnings.push({ record, message });
      }
      if (!listing) progress.skipped += 1;
      else if (batch.push(listing) === EDITIONS_PER_BATCH) await flush();
    }
    await flush();
  }

  const dumps: string[] = [];
  for (const [place, file] of files.entries()) {
    const format = formats[place] ?? 'csv';
    if (format === 'dump') dumps.push(file);
    else await store(READERS[format](beginReading('editions', [file])(file)));
  }
  if (dumps.length > 0) await store(dumpRecords(dumps, { accepts, begin, beginReading }));
  if (progress.loaded === 0) throw new Error(whyEmpty(progress));
  return progress;
}
