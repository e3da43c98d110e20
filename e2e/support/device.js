const { API_URL, APP_URL } = require('./addresses');

function prepareStorage({ apiUrl, account }) {
  if (localStorage.getItem('dev.apiUrl')) return;
  localStorage.setItem('dev.apiUrl', apiUrl);
  if (!account) return;
  const { accessToken, refreshToken, member, company } = account;
  localStorage.setItem('secure.tokens', JSON.stringify({ accessToken, refreshToken }));
  localStorage.setItem('profile', JSON.stringify({ member, company }));
}

// Chromium's own offline mode would also block the app's files, which a phone has installed.
function overrideOnlineFlag() {
  Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('dev.isOffline') });
}

function announceOffline(isOffline) {
  localStorage.setItem('dev.isOffline', isOffline ? 'true' : '');
  dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

/** One phone: a browser context of its own, signed in as `account` unless that is null. */
async function launchDevice(browser, account, { isWebSocketBlocked, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    ...contextOptions,
  });
  await context.addInitScript(prepareStorage, { apiUrl: API_URL, account });
  await context.addInitScript(overrideOnlineFlag);
  if (isWebSocketBlocked) await context.routeWebSocket(/\/ws$/, (socket) => socket.close());
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.goto(APP_URL);

  let clockOffsetSeconds = 0;
  const onlyVisible = (locator) => locator.filter({ visible: true });
  const getByRole = (role, name) => onlyVisible(page.getByRole(role, { name }));
  const tap = (name, role = 'button') => getByRole(role, name).last().click();

  return {
    page,
    pageErrors,
    getByRole,
    getByText: (text, options) => onlyVisible(page.getByText(text, options)),
    /** Taps the last control with `name`, which is the one in the topmost sheet. */
    tap,
    fill: (label, value) =>
      onlyVisible(page.getByLabel(label, { exact: true }))
        .last()
        .fill(value),
    openTab: (name) => tap(name, 'tab'),
    async openFromMore(name) {
      await tap('More', 'tab');
      await tap(new RegExp(`^${name}`));
    },
    restart: () => page.reload(),
    async setOffline(isOffline) {
      if (isOffline) await context.route(`${API_URL}/**`, (route) => route.abort());
      else await context.unroute(`${API_URL}/**`);
      await page.evaluate(announceOffline, isOffline);
    },
    /** Moves this phone's clock, and the server's clock for this phone's requests. */
    async advanceClock(seconds) {
      clockOffsetSeconds += seconds;
      await context.setExtraHTTPHeaders({ 'X-Dev-Clock-Offset': String(clockOffsetSeconds) });
      await page.clock.setSystemTime(Date.now() + clockOffsetSeconds * 1000);
    },
    /** Shows `picture`, a PNG, to the scanner stand-in. */
    showToCamera: (picture) =>
      page
        .getByLabel('Camera picture')
        .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer: picture }),
  };
}

module.exports = { launchDevice };
