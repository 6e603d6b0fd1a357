import { capitalize, compact, lowerCase, noop, once } from 'es-toolkit';
import { formatFacts, NOTES, runCheck, type Check, type Finding } from '../../modules/status/check';
import { serverChecks } from '../../modules/status/serverChecks';
import { serviceChecks } from '../../modules/status/serviceChecks';
import { openDatabase } from '../../platform/db/open';
import type { Settings } from '../../platform/settings';
import { loadSetup } from '../openContext';
import { databaseName, type Invocation } from './command';

const LABELS = { ok: 'ok', warning: 'warning', failed: 'FAILED' };

function lineFor({ kind, name }: Check, finding: Finding, settings: Settings): string {
  const title = capitalize(kind) + (name ? ` "${name}"` : '');
  const details = compact([
    kind === 'database' && databaseName(settings),
    ...formatFacts(finding, 'en').map(([fact, value]) => `${lowerCase(fact)}: ${value}`),
  ]);
  const text = compact([details.join(', '), finding.note && NOTES[finding.note], finding.error]);
  return `${LABELS[finding.state].padEnd(8)}${title}: ${text.join('. ')}`;
}

/** Prints what the staff's status page shows. A warning does not fail the command. */
export async function check({ environment, print }: Invocation): Promise<void> {
  const setup = await loadSetup(environment);
  const open = once(async () => ({ ...setup, db: await openDatabase(setup.settings) }));
  const checks = [...serverChecks(open), ...serviceChecks(setup)];
  let failed = 0;
  for (const each of checks) {
    const finding = await runCheck(each);
    if (finding.state === 'failed') failed += 1;
    print(lineFor(each, finding, setup.settings));
  }
  await open().then(({ db }) => db.close(), noop);
  if (failed > 0) throw new Error(`${failed} of ${checks.length} checks failed.`);
}
