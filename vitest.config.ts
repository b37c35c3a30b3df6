import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/**/*.test.ts',
      'apps/server/**/*.test.ts',
      'apps/mobile/src/client/**/*.test.ts',
      'tests/{system,stored}/**/*.test.ts',
    ],
    setupFiles: ['tests/support/loopback-only.ts'],
    env: { CATALOGUE_SOURCE: 'sample' },
    // The default leaves a core idle, which is half of a small machine.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
