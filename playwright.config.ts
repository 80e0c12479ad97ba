import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL, DATABASE_NAME } from './e2e/support/addresses';
import { getLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',

    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // West of Greenwich, a date that is handled as a UTC instant shows as the day before.
    { name: 'tests', testMatch: '*.spec.ts', use: { timezoneId: 'America/Los_Angeles' } },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: 'bench.ts' },
  ],
  webServer: [
    {
      command: `go -C server run ./dev -temporary-database ${DATABASE_NAME}`,
      env: { HTTP_ADDRESS: new URL(API_URL).host, PUBLIC_BASE_URL: API_URL },
      url: `${API_URL}/healthz`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run build:preview && sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${new URL(APP_URL).port}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
