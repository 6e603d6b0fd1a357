import { loadCatalogue, type LoadProgress } from '../../modules/catalogue/load/loadCatalogue';
import { databaseName, inContext, type Invocation } from './command';

const PERCENT_PER_LINE = 5;

const STAGE_NAMES: Record<LoadProgress['stage'], string> = {
  editions: 'Reading editions',
  works: 'Finding their works',
  authors: 'Finding their authors',
  storing: 'Storing',
};

export const loadEditions = (
  { environment, print }: Invocation,
  files: string[],
  flags: { encoding?: string; language?: string[]; 'isbn-prefix'?: string[] },
): Promise<void> =>
  inContext(environment, async ({ db, settings }) => {
    let shown = '';
    function showProgress({ stage, percent }: LoadProgress): void {
      const rounded = percent - (percent % PERCENT_PER_LINE);
      const line = `${STAGE_NAMES[stage]}: ${rounded}%`;
      if (line !== shown && rounded < 100) print(line);
      shown = line;
    }

    const { loaded, skipped, filteredOut, warnings } = await loadCatalogue(db, files, showProgress, {
      encoding: flags.encoding,
      language: flags.language?.join(),
      isbnPrefix: flags['isbn-prefix']?.join(),
    });
    for (const { record, message } of warnings) print(`Record ${record}: ${message}`);
    if (filteredOut > 0) print(`The filter left out ${filteredOut}`);
    print(`Loaded ${loaded} and skipped ${skipped}, into ${databaseName(settings)}`);
  });
