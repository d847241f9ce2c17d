import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests often wait on the database, so three workers suit two cores too.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{core,server,app,dev}/**/*.test.ts'] } },
      {
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          // Each file builds its own server, so a worker need load the modules only once.
          isolate: false,
          setupFiles: 'test/support/before-each-file.ts',
          globalSetup: 'test/support/template-database.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
