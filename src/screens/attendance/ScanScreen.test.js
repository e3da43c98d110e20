import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, NO_RESPONSE, refuse, renderApp, setOnline } from '../../../test/renderApp';
import { createPayload, getTimeslot } from '../../features/site';

const SITE = buildRecord('Site', { name: 'Riverside gate', active: true, qrSecret: 'secret' });
const HOUR_MS = 3_600_000;

afterEach(() => act(() => focusManager.setFocused(undefined)));

const buildOpenSession = (startedAt) =>
  buildRecord('WorkSession', {
    siteId: SITE.id,
    startedAt,
    autoCloseAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });

const answerClockIn = ({ body }) => ({
  id: body.id,
  type: 'in',
  at: body.deviceTime,
  siteName: SITE.name,
  workSession: buildOpenSession(body.deviceTime),
});

async function createScanningPhone(latestWorkSession) {
  const phone = await createPhone({ modules: ['attendance'] });
  phone.api.seed('/sites', [SITE]);
  phone.api.on('GET /home', { attendance: { shifts: [], latestWorkSession } });
  phone.api.on('POST /attendance/scan', answerClockIn);
  return phone;
}

async function openScanner(phone) {
  await renderApp(phone, 'Scan');
  await screen.findByText(/^This scan clocks you (in|out)$/);
}

const getCode = (phone, ageMs = 0) =>
  createPayload(phone.services.crypto.digestSha256, SITE, getTimeslot(Date.now() - ageMs));
const showCode = (code) => act(async () => void screen.getByTestId('scanner').props.onCode?.(code));
const listScans = (phone) => phone.api.listRequests('POST', '/attendance/scan');

test('a live code shows the confirmation, with a success haptic', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);

  await showCode(await getCode(phone));

  expect(await screen.findByText('You’re clocked in')).toBeOnTheScreen();
  expect(screen.getByText('Riverside gate')).toBeOnTheScreen();
  expect(phone.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('a code in several camera frames is sent once', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);
  const { onCode } = screen.getByTestId('scanner').props;
  const codes = [await getCode(phone), await getCode(phone), await getCode(phone, 30_000)];

  await act(async () => codes.forEach((code) => onCode(code)));

  await screen.findByText('You’re clocked in');
  expect(listScans(phone)).toHaveLength(1);
});

test('offline, a code older than 90 s is refused at once and not queued', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);
  await setOnline(phone, false);

  await showCode(await getCode(phone, 120_000));

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  await setOnline(phone, true);
  expect(listScans(phone)).toEqual([]);
});

test('another kind of QR code is not sent', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);

  await showCode('https://example.com/menu');

  expect(await screen.findByText('This code isn’t known')).toBeOnTheScreen();
  expect(listScans(phone)).toEqual([]);
});

test('after a refusal, Scan again reads the same code again', async () => {
  const phone = await createScanningPhone();
  phone.api.on('POST /attendance/scan', refuse(422, 'expired'));
  await openScanner(phone);
  const code = await getCode(phone);
  await showCode(code);
  fireEvent.press(await screen.findByText('Scan again'));
  phone.api.on('POST /attendance/scan', answerClockIn);

  await showCode(code);

  expect(await screen.findByText('You’re clocked in')).toBeOnTheScreen();
});

test('a repeat says which scan counts', async () => {
  const phone = await createScanningPhone();
  phone.api.on('POST /attendance/scan', (request) => ({
    ...answerClockIn(request),
    at: '2027-03-01T05:58:00Z',
    isDuplicateScan: true,
  }));
  await openScanner(phone);

  await showCode(await getCode(phone));

  expect(await screen.findByText(/Your scan at 06:58 counts/)).toBeOnTheScreen();
});

test('an offline clock-out shows the length of the session', async () => {
  const phone = await createScanningPhone(buildOpenSession(new Date(Date.now() - 2 * HOUR_MS).toISOString()));
  await openScanner(phone);
  await setOnline(phone, false);

  await showCode(await getCode(phone));

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  expect(screen.getByText('2h 00m worked')).toBeOnTheScreen();
});

test('an offline clock-in starts the clock on Home', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);
  await setOnline(phone, false);
  await showCode(await getCode(phone));

  fireEvent.press(await screen.findByText('Done'));

  expect(await screen.findByText('Clocked in · Riverside gate')).toBeOnTheScreen();
  expect(screen.getByText('To sync')).toBeOnTheScreen();
});

test('Home stays clocked in when the signal drops right after the scan', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);
  phone.api.on('GET /home', () => NO_RESPONSE);
  await showCode(await getCode(phone));

  fireEvent.press(await screen.findByText('Done'));

  await screen.findByText('Couldn’t load Home');
  expect(screen.getByText('Scan to clock out')).toBeOnTheScreen();
});

test('a queued scan whose code expires during the upload is sent again', async () => {
  const phone = await createScanningPhone();
  await openScanner(phone);
  await setOnline(phone, false);
  await showCode(await getCode(phone));
  await screen.findByText('Saved on this phone');
  phone.api.on('POST /attendance/scan', (request) =>
    listScans(phone).length === 1 ? refuse(422, 'expired') : answerClockIn(request),
  );

  await setOnline(phone, true);

  await waitFor(() => expect(listScans(phone)).toHaveLength(2));
  expect(listScans(phone)[1].body).toEqual(listScans(phone)[0].body);
});

test('the scanner names the shift that a clock-in is for', async () => {
  const phone = await createScanningPhone();
  const [startsAt, endsAt] = [-1, 1].map((hourCount) =>
    new Date(Date.now() + hourCount * HOUR_MS).toISOString(),
  );
  phone.api.on('GET /home', { attendance: { shifts: [{ startsAt, endsAt, projectName: 'Mill Lane' }] } });

  await openScanner(phone);

  expect(screen.getByText(/^Mill Lane until/)).toBeOnTheScreen();
});

test.each([
  ['a confirmation', answerClockIn, 'You’re clocked in'],
  ['a refusal', () => refuse(422, 'expired'), 'Your scan wasn’t recorded. Please scan again.'],
])('%s is shown also if the scanner was closed while saving', async (_, answer, expectedText) => {
  const phone = await createScanningPhone();
  let releaseAnswer;
  const released = new Promise((resolve) => (releaseAnswer = resolve));
  phone.api.on('POST /attendance/scan', (request) => released.then(() => answer(request)));
  await openScanner(phone);
  await showCode(await getCode(phone));
  fireEvent.press(screen.getByLabelText('Close'));

  await act(async () => releaseAnswer());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a camera that does not start can be tried again', async () => {
  await openScanner(await createScanningPhone());

  fireEvent(screen.getByTestId('scanner'), 'error');
  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
});

test('the torch switches on', async () => {
  await openScanner(await createScanningPhone());

  fireEvent.press(screen.getByLabelText('Torch'));

  expect(screen.getByTestId('scanner').props.isTorchOn).toBe(true);
});

test('the camera stops in the background', async () => {
  await openScanner(await createScanningPhone());

  await act(async () => focusManager.setFocused(false));

  expect(screen.queryByTestId('scanner')).toBeNull();
});

describe('without camera permission', () => {
  async function renderWithPermission(permission) {
    const phone = await createScanningPhone();
    const [requestPermission, reloadPermission] = [jest.fn(), jest.fn()];
    phone.services.camera.usePermission = () => [
      { granted: false, ...permission },
      requestPermission,
      reloadPermission,
    ];
    await renderApp(phone, 'Scan');
    await screen.findByText('Allow the camera to clock in');
    return { phone, requestPermission, reloadPermission };
  }

  test('the first visit asks for it', async () => {
    const { requestPermission } = await renderWithPermission({ status: 'undetermined', canAskAgain: true });

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a denial offers Settings', async () => {
    const { phone } = await renderWithPermission({ status: 'denied', canAskAgain: false });

    fireEvent.press(screen.getByText('Open Settings'));

    expect(phone.services.linking.openSettings).toHaveBeenCalled();
  });

  test('returning to the app checks it again', async () => {
    const { reloadPermission } = await renderWithPermission({ status: 'denied', canAskAgain: false });
    await act(async () => focusManager.setFocused(false));
    reloadPermission.mockClear();

    await act(async () => focusManager.setFocused(true));

    expect(reloadPermission).toHaveBeenCalledTimes(1);
  });
});
