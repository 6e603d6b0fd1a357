import { loadCatalogue, type LoadProgress } from '../../modules/catalogue/load/loadCatalogue';
import { databaseName, inContext, type Invocation } from './command';

export const loadEditions = (
  { environment, print }: Invocation,
  file: string,
  encoding?: string,
): Promise<void> =>
  inContext(environment, async ({ db, settings }) => {
    let tenthsShown = 0;
    function showProgress({ bytesRead, totalBytes }: LoadProgress): void {
      const tenths = Math.floor((bytesRead / totalBytes) * 10);
      if (tenths > tenthsShown && tenths < 10) print(`${tenths * 10}%`);
      tenthsShown = tenths;
    }

    const { loaded, skipped, warnings } = await loadCatalogue(db, file, showProgress, { encoding });
    for (const { record, message } of warnings) print(`Record ${record}: ${message}`);
    print(`Loaded ${loaded} and skipped ${skipped}, into ${databaseName(settings)}`);
  });
