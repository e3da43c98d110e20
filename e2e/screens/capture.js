// Writes screenshots/<company>/<role>/<scene>.<theme>-<width>.png for each row of scenes.js.
// A title is "<company>/<role>/<scene>", so `npm run screenshots -- -g long/admin` takes a subset.
const path = require('node:path');

const { test } = require('../support');
const { COMPANIES } = require('./companies');
const { SCENES } = require('./scenes');
const { runStep, waitUntilLoaded, waitUntilSettled } = require('./steps');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const START_TIMEOUT_MS = 60_000;
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
/** Ordered so that each variant changes either the theme or the size. */
const VARIANTS = [
  ['light', LARGE_PHONE],
  ['dark', LARGE_PHONE],
  ['dark', SMALL_PHONE],
  ['light', SMALL_PHONE],
];

async function captureVariants(page, title) {
  for (const [colorScheme, viewport] of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilSettled(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${title}.${colorScheme}-${viewport.width}.png`),
    });
  }
}

for (const { name, companies, roles, steps } of SCENES) {
  for (const company of companies) {
    for (const role of roles) {
      const title = `${company}/${role}/${name}`;
      test(title, async ({ openDevice }) => {
        const { signIn, prepareDevice } = COMPANIES[company];
        const accounts = role === 'guest' ? {} : await signIn(role);
        const device = await openDevice(accounts.account, { reducedMotion: 'reduce' });
        await prepareDevice?.(device);
        await device.page.getByRole('button').first().waitFor({ timeout: START_TIMEOUT_MS });
        await waitUntilLoaded(device);
        for (const step of steps) await runStep(device, step, { ...accounts, openDevice });
        await captureVariants(device.page, title);
      });
    }
  }
}
