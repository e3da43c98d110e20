const { expect } = require('@playwright/test');

/** Returns a zone in which it is now about noon, so that no test meets the auto-close at 23:59. */
function getMiddayTimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** Takes a screenshot of `gate`. A sheet or a screen that is still sliding could cover the code. */
async function photographCode(gate) {
  await expect(gate.getByRole('dialog')).toHaveCount(0);
  await gate.getByRole('img', 'Site code').click({ trial: true });
  return gate.page.screenshot();
}

async function scanLiveCode(phone, gate, buttonName) {
  await phone.tap(buttonName);
  await expect(phone.getByText('Point at the site code')).toBeVisible();
  await phone.showToCamera(await photographCode(gate));
}

/** Moves both clocks, and waits until `gate` shows the code of the new time. */
async function advanceClocks(phone, gate, seconds) {
  const code = gate.getByRole('img', 'Site code');
  const previousCode = await code.innerHTML();
  await Promise.all([phone.advanceClock(seconds), gate.advanceClock(seconds)]);
  await expect.poll(() => code.innerHTML()).not.toBe(previousCode);
}

module.exports = { getMiddayTimeZone, photographCode, scanLiveCode, advanceClocks };
