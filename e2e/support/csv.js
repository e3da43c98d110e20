const { readFile } = require('node:fs/promises');
const { expect } = require('@playwright/test');

/** Taps the button `name`, and returns the cells of the file that it shares. */
async function shareCsv(device, name) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap(name)]);
  const content = await readFile(await download.path(), 'utf8');
  expect(content[0]).toBe('\uFEFF');
  return content
    .slice(1)
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(','));
}

module.exports = { shareCsv };
