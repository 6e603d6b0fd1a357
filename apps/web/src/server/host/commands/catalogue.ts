import { loadCatalogue, type LoadProgress } from '../../modules/catalogue/load/loadCatalogue';
import { databaseName, inContext, type Invocation } from './command';
import { progressReporter } from './progress';

const STAGE_NAMES: Record<LoadProgress['stage'], string> = {
  editions: 'Reading editions',
  works: 'Finding their works',
  authors: 'Finding their authors',
  storing: 'Storing',
};

export const loadEditions = (
  invocation: Invocation,
  files: string[],
  flags: { encoding?: string; language?: string[]; 'isbn-prefix'?: string[] },
): Promise<void> =>
  inContext(invocation.environment, async ({ db, settings }) => {
    const { print } = invocation;
    const report = progressReporter(invocation);
    const showProgress = ({ stage, percent }: LoadProgress): void =>
      report(`${STAGE_NAMES[stage]}: ${percent}%`);

    const { loaded, skipped, filteredOut, warnings } = await loadCatalogue(
      db,
      files,
      showProgress,
      {
        encoding: flags.encoding,
        language: flags.language?.join(),
        isbnPrefix: flags['isbn-prefix']?.join(),
      },
    );
    for (const { record, message } of warnings) print(`Record ${record}: ${message}`);
    if (filteredOut > 0) print(`The filter left out ${filteredOut}`);
    print(`Loaded ${loaded} and skipped ${skipped}, into ${databaseName(settings)}`);
  });
