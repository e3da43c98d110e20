import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ALL_MODULES } from '../../../test/contract';
import { buildRecord, createPhone, NO_RESPONSE, refuse, renderApp, setOnline } from '../../../test/renderApp';

const DATE = '2027-03-02';
const MORNING = { start: '2027-03-02T06:00:00Z', end: '2027-03-02T11:00:00Z' };
const BLOCK_LABEL = 'Test Member, Riverside, 07:00–12:00';

const omitModules = (...modules) => ALL_MODULES.filter((module) => !modules.includes(module));
const pressLast = (elements) => act(async () => fireEvent.press(elements.at(-1)));
const pressText = async (text) => pressLast(await screen.findAllByText(text));
const pressLabel = async (label) => pressLast(await screen.findAllByLabelText(label));

/** Returns a phone whose member has `shift` on Riverside, with a free colleague and a truck in maintenance. */
async function createPlanner(options) {
  const phone = await createPhone({ role: 'manager', ...options });
  const colleague = buildRecord('Member', { name: 'Owen Hughes', role: 'employee', active: true });
  const project = buildRecord('Project', { name: 'Riverside' });
  const truck = buildRecord('Asset', { name: 'Tipper', kind: 'vehicle', status: 'maintenance' });
  const shift = { id: randomUUID(), memberId: phone.member.id, projectId: project.id, ...MORNING };
  const calendar = { assignments: [shift], deadlines: [], leave: [], holidays: [] };
  phone.api.seed('/members', [phone.member, colleague]);
  phone.api.seed('/projects', [project]);
  phone.api.seed('/assets', [truck]);
  phone.api.on('GET /calendar', () => calendar);
  return { ...phone, colleague, project, truck, shift, calendar };
}

const openCalendar = (phone) => renderApp(phone, 'Calendar', { date: DATE });

async function findRequestBody(phone, method, url) {
  await waitFor(() => expect(phone.api.listRequests(method, url)).not.toHaveLength(0));
  return phone.api.listRequests(method, url).at(-1).body;
}

const buildLeave = (memberId) => ({
  id: randomUUID(),
  memberId,
  startDate: DATE,
  endDate: DATE,
  start: '2027-03-01T23:00:00Z',
  end: '2027-03-02T23:00:00Z',
});

describe('an employee', () => {
  test('requests only their own schedule, and cannot plan', async () => {
    const phone = await createPlanner({ role: 'employee' });
    await openCalendar(phone);

    expect(await screen.findByLabelText(BLOCK_LABEL)).toBeOnTheScreen();
    expect(phone.api.listRequests('GET', '/calendar')[0].params).toEqual({
      from: '2027-03-01',
      to: '2027-03-07',
      memberId: phone.member.id,
    });
    expect(screen.queryByLabelText('New assignment')).toBeNull();
    expect(screen.queryByLabelText(/^Assign /)).toBeNull();
  });

  test('sees a colleague’s leave as away', async () => {
    const phone = await createPlanner({ role: 'employee' });
    phone.calendar.leave = [buildLeave(phone.colleague.id)];
    await openCalendar(phone);

    expect(await screen.findByText('Owen away')).toBeOnTheScreen();
  });

  test('can read the next week after losing signal', async () => {
    const phone = await createPlanner({ role: 'employee' });
    phone.calendar.assignments.push({
      ...phone.shift,
      id: randomUUID(),
      start: '2027-03-09T08:00:00Z',
      end: '2027-03-09T09:00:00Z',
    });
    await openCalendar(phone);
    await screen.findByLabelText(BLOCK_LABEL);
    await setOnline(phone, false);

    await act(async () => fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX: -100 }]));

    expect(await screen.findByLabelText('Test Member, Riverside, 09:00–10:00')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('needs a person', async () => {
    const phone = await createPlanner();
    await openCalendar(phone);

    await pressLabel('New assignment');
    await pressText('Save assignment');

    expect(await screen.findByText('Choose a person.')).toBeOnTheScreen();
    expect(phone.api.listRequests('POST')).toEqual([]);
  });

  test('books several people on the chosen weekdays in one request', async () => {
    const phone = await createPlanner();
    await openCalendar(phone);

    await pressLabel('Assign Owen Hughes');
    await pressLabel('Who: Owen Hughes');
    await pressText('Test Member');
    await pressText('Done · 2 selected');
    await pressText('Repeat');
    await pressText('Fri');
    await pressLabel(/^Until/);
    await pressLabel('Friday 12 March 2027');
    await pressText('Save assignment');

    expect(await findRequestBody(phone, 'POST', '/assignment-series')).toMatchObject({
      memberIds: [phone.colleague.id, phone.member.id],
      start: '2027-03-02T07:00:00.000Z',
      repeat: { weekdays: [1, 2, 3, 4], until: '2027-03-12' },
    });
  });

  test('names a conflict, and saves only after confirmation', async () => {
    const phone = await createPlanner();
    const conflicts = [{ kind: 'maintenance', assetId: phone.truck.id }];
    phone.api.on('POST /assignments', ({ body }) =>
      body.confirmConflicts ? body : refuse(409, 'assignment_conflict', 'In maintenance.', { conflicts }),
    );
    await openCalendar(phone);

    await pressLabel('Assign Tipper, In maintenance');
    await pressText('Save assignment');
    await screen.findByText('Tipper isn’t free');
    await pressText('Assign anyway');

    await screen.findByText('Assignment saved');
    expect(phone.api.listRequests('POST', '/assignments').map(({ body }) => body.confirmConflicts)).toEqual([
      undefined,
      true,
    ]);
  });

  test('sends only the field that was edited', async () => {
    const phone = await createPlanner();
    await openCalendar(phone);

    await pressLabel(BLOCK_LABEL);
    await pressLabel('Project: Riverside');
    await pressText('No project');
    await pressText('Save assignment');

    expect((await findRequestBody(phone, 'PATCH')).previousValues).toEqual({ projectId: phone.project.id });
  });

  test('deletes the later repeats on request', async () => {
    const phone = await createPlanner();
    phone.shift.isRepeated = true;
    phone.api.on('DELETE /assignments/{id}', {});
    await openCalendar(phone);

    await pressLabel(BLOCK_LABEL);
    await pressText('Delete assignment');
    await pressText('Also delete the later repeats');
    await pressText('Delete');

    await screen.findByText('Assignment deleted');
    expect(phone.api.listRequests('DELETE')[0].url).toBe(
      `/assignments/${phone.shift.id}?includeFollowing=true`,
    );
  });

  test('shows an assignment made offline at once', async () => {
    const phone = await createPlanner();
    await openCalendar(phone);
    await screen.findByLabelText('Assign Owen Hughes');
    await setOnline(phone, false);

    await pressLabel('Assign Owen Hughes');
    await pressText('Save assignment');

    expect(await screen.findByLabelText('Owen Hughes, Shift, 08:00–16:00, To sync')).toBeOnTheScreen();
  });
});

test.each([
  ['moveLater', { start: '2027-03-02T06:15:00.000Z', end: '2027-03-02T11:15:00.000Z' }],
  ['shorten', { end: '2027-03-02T10:45:00.000Z' }],
])('the screen reader action %s replaces a drag', async (actionName, expected) => {
  const phone = await createPlanner();
  await openCalendar(phone);

  fireEvent(await screen.findByLabelText(BLOCK_LABEL), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  const { previousValues, updatedAt, ...values } = await findRequestBody(phone, 'PATCH');
  expect(values).toEqual(expected);
});

test('a tap on a cell of the week opens that day', async () => {
  const phone = await createPlanner();
  await renderApp(phone, 'Calendar', { date: '2027-03-05' });

  await pressText('Week');
  await pressLabel('Test Member, Tuesday 2 March: Riverside');

  expect(await screen.findByLabelText(BLOCK_LABEL)).toBeOnTheScreen();
});

test('the project filter hides people who are not on the project', async () => {
  const phone = await createPlanner();
  await openCalendar(phone);
  await pressText('Week');
  await screen.findByLabelText('Owen Hughes, Tuesday 2 March: Free');

  await pressLabel('Filter by project');
  await pressText('Riverside');

  await screen.findByText('Show all');
  expect(screen.queryByLabelText(/^Owen Hughes,/)).toBeNull();
});

test('a day with 500 people renders only the columns near the screen', async () => {
  const phone = await createPlanner();
  const members = Array.from({ length: 500 }, (_, index) =>
    buildRecord('Member', { name: `Person ${index}`, active: true }),
  );
  phone.api.seed('/members', members);
  phone.calendar.assignments = members.map(({ id }) => ({ id: randomUUID(), memberId: id, ...MORNING }));
  await openCalendar(phone);

  expect((await screen.findAllByLabelText(/07:00–12:00$/)).length).toBeLessThan(20);
});

test('a notification’s assignment opens its day', async () => {
  const phone = await createPlanner({ role: 'employee' });
  phone.api.seed('/assignments', [phone.shift]);
  await renderApp(phone, 'Calendar', { assignmentId: phone.shift.id });

  expect(await screen.findByLabelText(BLOCK_LABEL)).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  const phone = await createPlanner();
  phone.api.on('GET /calendar', () => NO_RESPONSE);
  await openCalendar(phone);
  await screen.findByText('Couldn’t load the calendar');

  phone.api.on('GET /calendar', phone.calendar);
  await pressText('Retry');

  expect(await screen.findByLabelText(BLOCK_LABEL)).toBeOnTheScreen();
});

describe('modules', () => {
  test('without resources, the day lists deadlines and nothing can be planned', async () => {
    const phone = await createPlanner({ modules: omitModules('resources') });
    phone.calendar.assignments = [];
    phone.calendar.deadlines = [
      { id: randomUUID(), projectId: phone.project.id, title: 'Pour slab', dueDate: DATE },
    ];
    await openCalendar(phone);

    expect(await screen.findByText('Pour slab')).toBeOnTheScreen();
    expect(screen.queryByLabelText('New assignment')).toBeNull();
  });

  test('with only resources, the form has no project or asset, and neither list is requested', async () => {
    const phone = await createPlanner({ modules: ['resources'] });
    await openCalendar(phone);

    await pressLabel('New assignment');

    await screen.findByText('Book one or several people');
    expect(screen.queryByLabelText(/^Project|^Filter by project/)).toBeNull();
    expect([
      ...phone.api.listRequests('GET', '/projects'),
      ...phone.api.listRequests('GET', '/assets'),
    ]).toEqual([]);
  });

  test('without calendar and resources, the tab is hidden', async () => {
    await renderApp(await createPlanner({ modules: omitModules('calendar', 'resources') }), 'More');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Calendar')).toBeNull();
  });
});
