import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const common = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  alias: { '@': join(import.meta.dirname, 'apps/mobile/src') },
};
const server = { include: ['apps/web/tests/**/*.test.ts'], ...common };

export default defineConfig({
  test: {
    // By default one core is left idle, which on two doubles the time.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'rules',
          include: ['{packages/*,adapters,dev}/tests/**/*.test.ts'],
          ...common,
        },
      },
      { test: { name: 'sqlite', ...server } },
      {
        test: {
          name: 'postgres',
          ...server,
          globalSetup: 'apps/web/tests/support/startPostgres.ts',
          setupFiles: 'apps/web/tests/support/usePostgres.ts',
        },
      },
    ],
  },
});
