import { defineConfig } from 'vitest/config';

const FAULTS = 'apps/server/src/faults/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'server', include: ['apps/server/src/**/*.test.ts'], exclude: [FAULTS] },
      },
      // One at a time, since some of them stop the database server.
      { extends: true, test: { name: 'faults', include: [FAULTS], fileParallelism: false } },
    ],
  },
});
