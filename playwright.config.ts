import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Warsaw',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { locale: 'en-GB', viewport: { width: 390, height: 844 } } },
    {
      name: 'small-polish-dark',
      testMatch: 'screens/*',
      use: { locale: 'pl-PL', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
    },
    {
      name: 'tablet',
      testMatch: 'screens/*',
      use: { locale: 'en-GB', viewport: { width: 820, height: 1180 } },
    },
    {
      name: 'benchmark',
      testMatch: '*.bench.ts',
      use: { locale: 'en-GB', viewport: { width: 390, height: 844 } },
    },
  ],
  webServer: {
    command: `expo export dev --platform web && sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    timeout: 600_000,
  },
});
