import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,gateway,dev}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/acceptance/**', 'dev/hardware/serialLine.test.ts'],
    globalSetup: ['dev/testing/buildServer.ts'],
    setupFiles: ['dev/testing/configurePropertyTests.ts'],
    // No test mocks a module, so each worker loads the server's modules only once.
    isolate: false,
    // A worker holds at most 25 of PostgreSQL's 100 default connections, and often waits for the database.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
