import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { contextOptions, launchOptions } from './test/support/chromium.mjs';
import { previewPort, previewUrl } from './test/support/previewServer.mjs';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  // A run empties its folder, so runs on different ports each get their own.
  outputDir: `test-results/${previewPort}`,
  globalSetup: './test/support/setUpBrowser.mjs',
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 120_000,
  // Commits are serialized, so on a slow disk one assertion can wait for several of them.
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...contextOptions,
    launchOptions,
    baseURL: previewUrl(),
    screenshot: 'only-on-failure',
    // Shorter than `timeout`, so that a blocked action fails with its call log.
    actionTimeout: 30_000,
  },
});
