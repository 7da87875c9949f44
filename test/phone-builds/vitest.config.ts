import { defineConfig } from 'vitest/config';
import root from '../../vitest.config.ts';

// Apart from the other tests, as bundling for two phones takes minutes.
export default defineConfig({
  resolve: root.resolve,
  test: { include: ['test/phone-builds/*.test.ts'], testTimeout: 120_000, hookTimeout: 900_000 },
});
