import { findChromium } from '@pipit/dev/prerequisites.js';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'screenshots-sunlight', testDir: 'e2e/screenshots', metadata: { theme: 'sunlight' } },
  ],
});
