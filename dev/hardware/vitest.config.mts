import { defineConfig } from 'vitest/config';
import rootConfig from '../../vitest.config.mjs';

export default defineConfig({
  test: {
    ...rootConfig.test,
    include: ['dev/hardware/serialLine.test.ts'],
    exclude: [],
    globalSetup: [],
    setupFiles: [],
  },
});
