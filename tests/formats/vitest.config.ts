import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

// Writing samples needs vitest's module stand-ins, but is no part of the tests.
export default defineConfig({
  ...base,
  test: { ...base.test, include: ['tests/formats/writeSamples.ts'] },
});
