import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/domain/tests/**/*.test.js'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'unit',
          include: ['apps/server/tests/unit/**/*.test.js'],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['apps/server/tests/integration/**/*.test.js'],
          globalSetup: 'apps/server/tests/support/globalSetup.js',
          hookTimeout: 120_000,
          testTimeout: 120_000,
        },
      },
    ],
  },
});
