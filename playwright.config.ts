import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

// Workers inherit the name, so runs that overlap keep their results apart.
process.env.RAFTA_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'dev/e2e',
  globalSetup: './dev/e2e/support/buildFirst.ts',
  outputDir: `test-results/${process.env.RAFTA_RUN}`,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? Math.max(2, availableParallelism() - 1) : 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A request to any other host fails its test, and never leaves this computer.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
    },
  },
});
