import { defineConfig } from 'vitest/config';
import { testProjects } from './dev/testProjects.ts';

const SERVER_TESTS = 'apps/web/tests/**/*.test.ts';

export default defineConfig({
  test: {
    // By default one core is left idle, which on two doubles the time.
    maxWorkers: '100%',
    projects: [
      ...testProjects('rules', '{packages/*,adapters,dev}/tests/**/*.test.ts'),
      ...testProjects('sqlite', SERVER_TESTS),
      ...testProjects('postgres', SERVER_TESTS, {
        globalSetup: 'apps/web/tests/support/startPostgres.ts',
        setupFiles: 'apps/web/tests/support/usePostgres.ts',
      }),
    ],
  },
});
