import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/support/chromium.js';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/buildApp.ts',
  fullyParallel: true,
  workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions, ignoreHTTPSErrors: true, actionTimeout: 15_000 },
});
