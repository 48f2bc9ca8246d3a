import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

// Workers inherit the variable, so that concurrent runs keep separate output directories.
process.env.NEARSIDE_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.NEARSIDE_RUN_ID}`,
  tsconfig: 'e2e/playwright.tsconfig.json',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 3),
  // The Firestore emulator occasionally stalls a listener, which the relay specs cannot outlast.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 1280, height: 800 },
    launchOptions: { executablePath: findChromium(), chromiumSandbox: process.getuid?.() !== 0 },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'features', testDir: 'e2e/features' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
