import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromiumPath } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;
const EXPORT_COMMAND = 'npx expo export --platform web dev';
const SERVE_COMMAND = `npx serve dev/dist --listen tcp://127.0.0.1:${APP_PORT} --no-clipboard --no-request-logging`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      name: 'API',
      command: `poetry -C server run python -m dev.test_server --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      name: 'App',
      command: process.env.E2E_SKIP_EXPORT ? SERVE_COMMAND : `${EXPORT_COMMAND} && ${SERVE_COMMAND}`,
      env: { EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
