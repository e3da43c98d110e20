import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { emitAppState } from '../test/deviceEvents';
import { buildRecord, createPhone, renderApp, sendLiveMessage, setOnline } from '../test/renderApp';
import { startEachTestAt } from '../test/startEachTestAt';
import * as dates from './lib/dates';

// At the start of a minute, so that no minute's tick falls into a test.
startEachTestAt('2027-03-01T09:00:00Z');

afterEach(() => emitAppState('active'));

async function createPhoneWithTask() {
  const phone = await createPhone({ modules: ['projects', 'attendance'] });
  const task = buildRecord('Task', { title: 'Pour slab', status: 'doing', assigneeId: phone.member.id });
  const latestWorkSession = buildRecord('WorkSession', {
    startedAt: '2027-03-01T08:00:00Z',
    autoCloseAt: '2027-03-01T22:59:00Z',
  });
  phone.api.seed('/tasks', [task]);
  phone.api.on('GET /home', {
    attendance: { shifts: [], latestWorkSession },
    projects: { openTasks: [{ task, projectName: 'Riverside' }] },
  });
  return phone;
}

async function renderHome() {
  const phone = await createPhoneWithTask();
  await renderApp(phone);
  await screen.findByText('Pour slab');
  return phone;
}

const countHomeRequests = (phone) => phone.api.listRequests('GET', '/home').length;

describe('rendering', () => {
  // An element gets a new props object each time that its component renders.
  const getTextProps = (text) => screen.getByText(text).props;
  const getStopwatchText = () => getTextProps(/^01:\d\d:\d\d$/).children;

  async function waitForTick() {
    const previousText = getStopwatchText();
    await waitFor(() => expect(getStopwatchText()).not.toBe(previousText));
  }

  test('a warm start draws Home from the cache before any request returns', async () => {
    const phone = await renderHome();
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('/home'));
    screen.unmount();
    phone.services.httpAdapter = () => new Promise(() => {});

    await renderApp(phone);

    expect(await screen.findByText('Pour slab')).toBeOnTheScreen();
    expect(screen.getByText('Scan to clock out')).toBeOnTheScreen();
  });

  test('the running timer renders no list row', async () => {
    await renderHome();
    await waitForTick();
    const rowProps = getTextProps('Pour slab');

    await waitForTick();

    expect(getTextProps('Pour slab')).toBe(rowProps);
  });

  test('a reload of a list renders only the row that changed', async () => {
    const phone = await createPhone({ modules: ['projects'] });
    const [unchanged, renamed] = ['Mill Lane', 'Quayside'].map((name) => buildRecord('Project', { name }));
    phone.api.seed('/projects', [unchanged, renamed]);
    await renderApp(phone, 'Projects');
    await screen.findByText('Mill Lane');
    await pullToRefresh();
    const rowProps = getTextProps('Mill Lane');
    phone.api.on('GET /projects', { items: [{ ...renamed, name: 'Harbour' }] });

    await sendLiveMessage(phone, { type: 'changed', entities: ['project'] });

    await screen.findByText('Harbour');
    expect(getTextProps('Mill Lane')).toBe(rowProps);
  });

  test('an unchanged poll renders no list row', async () => {
    const phone = await createPhone({ modules: ['projects'] });
    phone.api.seed('/projects', [buildRecord('Project', { name: 'Mill Lane' })]);
    await renderApp(phone, 'Projects');
    await screen.findByText('Mill Lane');
    await pullToRefresh();
    const rowProps = getTextProps('Mill Lane');
    phone.api.on('GET /projects', { items: [], syncedAt: '2027-03-01T09:00:05Z' });

    await pullToRefresh();

    expect(phone.api.listRequests('GET', '/projects').at(-1).params.since).toBeDefined();
    expect(getTextProps('Mill Lane')).toBe(rowProps);
  });
});

/** Resolves once the reload has been drawn. */
async function pullToRefresh() {
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);
  await act(() => getControl().props.onRefresh());
  await waitFor(() => expect(getControl().props.refreshing).toBe(false));
}

test('pulling down reloads Home', async () => {
  const phone = await renderHome();
  const previousCount = countHomeRequests(phone);

  await pullToRefresh();

  expect(countHomeRequests(phone)).toBeGreaterThan(previousCount);
});

describe('returning from the background', () => {
  test('reloads the open screen', async () => {
    const phone = await renderHome();
    await emitAppState('background');
    phone.api.on('GET /home', { projects: { openTasks: [] } });

    await emitAppState('active');

    expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
  });

  test('opens a new live connection', async () => {
    const phone = await renderHome();
    await emitAppState('background');

    await emitAppState('active');

    expect(phone.services.sockets).toHaveLength(2);
  });
});

test('a render error shows the recovery screen and keeps the queue', async () => {
  const phone = await renderHome();
  await setOnline(phone, false);
  fireEvent.press(screen.getByLabelText('Finish Pour slab'));
  await screen.findByText('No open tasks');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const toLocalDate = jest.spyOn(dates, 'toLocalDate').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Projects' }));
  const restartButton = await screen.findByText('Back to Home');
  toLocalDate.mockRestore();
  consoleError.mockRestore();

  fireEvent.press(restartButton);
  await setOnline(phone, true);

  await waitFor(() => expect(phone.api.listRequests('PATCH')).toHaveLength(1));
});
