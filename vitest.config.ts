import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    include: ['{core,backend,mobile,tests}/**/*.test.ts'],
    setupFiles: ['tests/support/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
