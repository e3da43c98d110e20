const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const { API_URL, APP_URL } = require('./e2e/support/addresses');

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
databaseUrl.pathname = '/shiftyard_e2e';

const apiServer = {
  command: 'go -C server run ./dev -reset',
  url: `${API_URL}/readyz`,
  env: { DATABASE_URL: databaseUrl.href, LISTEN_ADDRESS: new URL(API_URL).host },
  timeout: 600_000,
};

const appServer = {
  command: `expo export --platform web && expo serve --port ${new URL(APP_URL).port}`,
  cwd: 'dev',
  url: APP_URL,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  timeout: 600_000,
};

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim(),
    },
  },
  // With E2E_API_URL or E2E_APP_URL, the tests use a server that is already running.
  webServer: [!process.env.E2E_API_URL && apiServer, !process.env.E2E_APP_URL && appServer].filter(Boolean),
});
