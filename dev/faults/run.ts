// Runs the named scenarios, or all of them, against the built server.
import { withTimeout } from 'es-toolkit';
import { ensureServerBuilt } from '../build/server';
import { findModules } from '../paths';
import { Teardown } from '../teardown';
import type { Scenario } from './scenario';

const TIMEOUT_MS = 20 * 60_000;

const scenarios = await findModules<{ default: Scenario }>('dev/faults/scenarios');
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !scenarios.has(name));
if (unknown) {
  console.error(`There is no scenario "${unknown}". Try ${[...scenarios.keys()].join(', ')}.`);
  process.exit(2);
}

await ensureServerBuilt();
for (const [name, load] of scenarios) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const teardown = new Teardown();
  const started = performance.now();
  try {
    const { default: scenario } = await load();
    const seen = await withTimeout(() => scenario(teardown), TIMEOUT_MS);
    console.log(`ok      ${name}: ${seen} (${Math.round((performance.now() - started) / 1000)} s)`);
  } catch (error) {
    console.error(`FAILED  ${name}:`, error);
    process.exitCode = 1;
  } finally {
    await teardown.close();
  }
}
// A scenario that failed half way may have left work running.
process.exit();
