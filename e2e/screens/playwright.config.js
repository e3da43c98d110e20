const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const testConfig = require('../../playwright.config');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
/** A Thursday morning in the demo company's zone: the crew is on site and the week has hours. */
const START_TIME = '2027-01-14T10:40:00Z';

const adaptServer = (server) => ({
  ...server,
  cwd: path.join(ROOT_DIRECTORY, server.cwd ?? ''),
  command: server.command.replace('-reset', `-reset -start-time ${START_TIME}`),
});

module.exports = defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/screens'),
  use: { ...testConfig.use, actionTimeout: 10_000 },
  webServer: testConfig.webServer.map(adaptServer),
});
