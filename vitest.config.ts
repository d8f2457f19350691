import path from 'node:path';

import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(name: string, include: string, testTimeout: number): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [include], testTimeout, hookTimeout: testTimeout } };
}

/** The limits only end a test that hangs. None of them measures speed. */
export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/server/src') } },
  test: {
    maxWorkers: 2,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      project('core', 'packages/core/**/*.test.ts', 60_000),
      project('server', 'apps/server/**/*.test.ts', 180_000),
      project('faults', 'e2e/faults/**/*.test.ts', 900_000),
      project('cluster', 'e2e/cluster/**/*.test.ts', 120_000),
      project('real-data', 'e2e/real-data/**/*.test.ts', 600_000),
      project('package', 'e2e/package/**/*.test.ts', 1_800_000),
      project('browser', 'e2e/browser/**/*.test.ts', 180_000),
    ],
  },
});
