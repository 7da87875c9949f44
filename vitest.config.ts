import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

// Everything but components: `*.test.tsx` files need React Native, so jest-expo runs them.
export default defineConfig({
  resolve: { alias: { '@': join(import.meta.dirname, 'src') } },
  test: {
    include: ['{src,server,scripts,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/phone-builds/**'],
    setupFiles: ['test/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 300_000,
  },
});
