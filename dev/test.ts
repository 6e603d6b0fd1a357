import { ensureAppBuilt } from './build/app';
import { ensureServerBuilt } from './build/server';
import { findChromium } from './chromium';
import { fromRoot } from './paths';
import { findPostgres } from './postgres/cluster';
import { runTool } from './runTool';
import { installPackage } from './systemPackages';

const NO_POSTGRES = 'PostgreSQL was not found and could not be installed';
const notes: string[] = [];

async function testRulesAndServer(): Promise<void> {
  if (!findPostgres()) installPackage('postgresql');
  if (findPostgres()) return runTool('vitest run');
  if (process.env.CI) throw new Error(`${NO_POSTGRES}.`);
  notes.push(`${NO_POSTGRES}, so the server was tested on SQLite alone.`);
  return runTool('vitest run --project "!postgres*"');
}

const testApp = (platform: string, only = ''): Promise<void> =>
  runTool(`jest ${only}`, { cwd: fromRoot('apps/mobile'), env: { RAFTA_PLATFORM: platform } });

async function testInBrowser(): Promise<void> {
  if (!findChromium()) installPackage('chromium');
  if (!findChromium()) await runTool('playwright install chromium');
  await runTool('playwright test', { env: { RAFTA_STACK: 'next' } });
}

/** The steps of one stage run side by side. Each test runner fills the cores by itself. */
const STAGES: Record<string, () => Promise<unknown>>[] = [
  {
    Format: () => runTool('prettier --check --cache --log-level warn .'),
    Lint: () => runTool('npm run -s lint'),
    Types: () => runTool('npm run -s typecheck'),
  },
  { 'Rules and server': testRulesAndServer },
  { 'App on iOS': () => testApp('ios') },
  {
    'App on Android': () => testApp('android', 'tests/phone/'),
    Builds: () => Promise.all([ensureAppBuilt(), ensureServerBuilt()]),
  },
  { Browser: testInBrowser },
];

async function outcomeOf(name: string, step: () => Promise<unknown>): Promise<string> {
  const started = Date.now();
  const outcome = await step().then(
    () => 'passed',
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
      return 'FAILED';
    },
  );
  return `${outcome}  ${name} (${Math.round((Date.now() - started) / 1000)} s)`;
}

const outcomes: string[] = [];
for (const stage of STAGES) {
  console.log(`\n── ${Object.keys(stage).join(', ')}`);
  const steps = Object.entries(stage).map(([name, step]) => outcomeOf(name, step));
  outcomes.push(...(await Promise.all(steps)));
  // Stopping here leaves the failure's own report at the end of the output.
  if (process.exitCode) break;
}
console.log(['', ...outcomes, ...notes].join('\n'));
