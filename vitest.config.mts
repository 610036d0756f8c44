import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,gateway,dev}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/acceptance/**', 'dev/hardware/serialLine.test.ts'],
    globalSetup: ['dev/testing/buildServer.ts'],
    setupFiles: ['dev/testing/configurePropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
