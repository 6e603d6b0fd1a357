import { mkdir, writeFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { afterEach, test, vi } from 'vitest';
import { fromRoot } from '../../../../../dev/paths';
import { readers } from '../../../src/server/platform/db/tables/account';
import { serverForFile } from '../../support/useServer';
import { Story } from './Story';

const { RAFTA_SEED = 1, RAFTA_RUNS = 12, RAFTA_STEPS = 180 } = process.env;
const SEEDS = range(Number(RAFTA_SEED), Number(RAFTA_SEED) + Number(RAFTA_RUNS));

const START = Date.parse('2027-01-05T12:00:00Z');

// Ids and times break ties, so a story repeats only if they follow from its seed.
const ids = vi.hoisted(() => ({ seed: 0, count: 0 }));
vi.mock(import('@rafta/logic/ids'), async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, newId: () => original.derivedId(`${ids.seed}/${++ids.count}`) };
});

let elapsed = 0;
const server = await serverForFile({
  services: { clock: { now: () => Date.now() + elapsed } },
  settings: { RAFTA_CODES_PER_HOUR: '100000', RAFTA_LOG_LEVEL: 'error' },
});
// Time passes at every step, which is too often to ask the stand-in clock over HTTP.
server.clock.advance = async (ms) => void (elapsed += ms);
// Otherwise each copy and backup would hold all the stories so far.
afterEach(async () => void (await server.context.db.delete(readers)));

test.for(SEEDS)(
  'three devices end up with what the reader meant, with seed %i',
  async (seed, { onTestFailed }) => {
    Object.assign(ids, { seed, count: 0 });
    vi.setSystemTime(START);
    elapsed = 0;
    const story = new Story(server, seed, Number(RAFTA_STEPS));
    onTestFailed(async () => {
      await mkdir(fromRoot('test-results'), { recursive: true });
      await writeFile(fromRoot(`test-results/story-${seed}.log`), story.log.join('\n'));
    });
    await story.play();
  },
);
