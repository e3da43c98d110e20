const { test: baseTest, expect } = require('@playwright/test');

const accounts = require('./accounts');
const { launchDevice } = require('./device');

const test = baseTest.extend({
  /** `openDevice(account, options)` starts a phone. An uncaught error on any phone fails the test. */
  async openDevice({ browser }, use) {
    const devices = [];
    await use(async (account, options) => {
      devices.push(await launchDevice(browser, account, options));
      return devices.at(-1);
    });
    await Promise.all(devices.map((device) => device.page.context().close()));
    expect(devices.flatMap((device) => device.pageErrors)).toEqual([]);
  },
});

module.exports = { test, expect, ...accounts };
