const { callApi, expect } = require('../support');
const { API_URL } = require('../support/addresses');

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'];
const HOUR_MS = 3_600_000;
const QUIET_PERIOD_MS = 200;
const SETTLE_TIMEOUT_MS = 3000;

/** Waits until the page has not changed for QUIET_PERIOD_MS, or until SETTLE_TIMEOUT_MS has passed. */
function waitUntilSettled(page) {
  return page.evaluate(
    ([quietPeriod, timeout]) =>
      new Promise((resolve) => {
        let timer;
        const finish = () => resolve(observer.disconnect());
        const restartTimer = () => {
          clearTimeout(timer);
          timer = setTimeout(() => requestAnimationFrame(finish), quietPeriod);
        };
        const observer = new MutationObserver(restartTimer);
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        requestAnimationFrame(restartTimer);
        setTimeout(finish, timeout);
      }),
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

function tapControl(device, label) {
  const name = typeof label === 'string' ? new RegExp(`^\\W*${label}`) : label;
  return CONTROL_ROLES.map((role) => device.getByRole(role, name))
    .reduce((union, locator) => union.or(locator))
    .last()
    .click();
}

/** A step is the start of a control's name, a pattern for that name, or one of the functions below. */
async function runStep(device, step, context) {
  if (typeof step === 'function') await step(device, context);
  else await tapControl(device, step);
  if (!device.isServerStalled) await waitUntilLoaded(device);
}

/** Ignores the placeholder for a list's next page, which is below the viewport. */
const waitUntilLoaded = (device) =>
  expect(device.getByRole('progressbar', 'Loading').first()).not.toBeInViewport();

const fill = (label, value) => (device) => device.fill(label, value);

const waitForText = (text) => (device) => device.getByText(text).first().waitFor();

async function scrollToEnd({ page }) {
  await waitUntilSettled(page);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5000);
}

async function goOffline(device) {
  await waitUntilSettled(device.page);
  device.isServerStalled = true;
  await device.setOffline(true);
}

function stallServer(device) {
  device.isServerStalled = true;
  return device.page.route(`${API_URL}/**`, () => {});
}

function failServer(device) {
  device.isServerStalled = true;
  return device.page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

const chooseCsvFile = (content) => async (device) => {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tap('Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
};

async function demoteToEmployee(device, { admin, account }) {
  await callApi(admin, 'PATCH', `/members/${account.member.id}`, { role: 'employee' });
  await device.getByText('This is for managers').waitFor();
}

/** Scans the code that an admin's phone shows, just before the start of a shift. */
async function scanSiteCode(device, { admin, account, openDevice }) {
  await callApi(admin, 'POST', '/sites', { name: 'Riverside gate' });
  const project = await callApi(admin, 'POST', '/projects', { name: 'Riverside Apartments' });
  const serverTime = Number((await fetch(`${API_URL}/healthz`)).headers.get('X-Server-Time'));
  const hourStart = Math.ceil(serverTime / HOUR_MS) * HOUR_MS;
  await callApi(admin, 'POST', '/assignments', {
    memberId: account.member.id,
    projectId: project.id,
    start: new Date(hourStart),
    end: new Date(hourStart + 4 * HOUR_MS),
  });
  const gate = await openDevice(admin);
  for (const step of ['More', 'Admin', 'Sites', 'Show code']) await tapControl(gate, step);
  await gate.getByRole('img', 'Site code').click({ trial: true });
  await device.tap('Scan to clock in');
  await device.showToCamera(await gate.page.screenshot());
  await device.getByText('You’re clocked in').waitFor();
}

const denyCamera = ({ page }) => page.evaluate(() => localStorage.setItem('dev.cameraPermission', 'denied'));

module.exports = {
  chooseCsvFile,
  demoteToEmployee,
  denyCamera,
  failServer,
  fill,
  goOffline,
  runStep,
  scanSiteCode,
  scrollToEnd,
  stallServer,
  waitForText,
  waitUntilLoaded,
  waitUntilSettled,
};
