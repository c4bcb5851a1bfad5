import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: '.build/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), viewport: { width: 360, height: 740 }, actionTimeout: 15_000 },
});
