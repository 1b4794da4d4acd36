import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/browser.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  use: { actionTimeout: 15_000, launchOptions: { executablePath: findBrowser() } },
});
