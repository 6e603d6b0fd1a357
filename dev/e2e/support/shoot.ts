// Pictures of the demo library's screens, for looking at work in progress:
//   npm run shoot -- / /me /settings --language tr --scheme light --size wide --out /tmp/shots
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import config from '../../../playwright.config';
import { demoLibrary } from '../../demo/demoLibrary';
import { startStack } from '../../harness/startStack';
import { createDevice, type DeviceOptions } from './device';
import { createReader } from './reader';

/** For the first sync, fonts and entrances. */
const SETTLE_MS = 1500;

const { positionals: paths, values } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    scheme: { type: 'string', default: 'dark' },
    size: { type: 'string', default: 'phone' },
    /** `demo`, `empty`, or `none` for the screens before sign-in. */
    reader: { type: 'string', default: 'demo' },
    out: { type: 'string', default: join(tmpdir(), 'rafta-shots') },
  },
});
const { out, reader: who, ...look } = values;

const stack = await startStack();
const browser = await chromium.launch(config.use?.launchOptions);
try {
  const reader = who === 'none' ? null : await createReader(stack, 'kitapkurdu');
  if (who === 'demo') await reader?.seed(demoLibrary());
  const { page, faults } = await createDevice(browser, stack, { ...look, reader } as DeviceOptions);
  for (const path of paths) {
    await page.goto(path);
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    const name = [...(path.match(/\w+/g) ?? ['start']), look.language, look.scheme, look.size];
    const file = join(out, `${name.join('-')}.png`);
    await page.screenshot({ path: file });
    console.log(file);
  }
  for (const fault of faults) console.error(fault);
} finally {
  await browser.close();
  await stack.close();
}
