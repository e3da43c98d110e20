import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { NO_RESPONSE, refuse } from '../../test/fakeApi';
import { createPhone } from '../../test/createPhone';
import { startRuntime } from '../../test/startRuntime';
import { ChangeStatus } from './changeStatus';

function buildTaskCreation(title, projectId = randomUUID()) {
  const id = randomUUID();
  const body = { id, projectId, title };
  return {
    label: title,
    method: 'POST',
    url: '/tasks',
    body,
    recordId: id,
    createdId: id,
    entities: ['task'],
    patches: [],
  };
}

/** Returns a runtime that has queued `changes` while offline. */
async function queueOffline(phone, changes) {
  phone.services.network.setOnline(false);
  const runtime = await startRuntime(phone);
  for (const change of changes) await runtime.queue.submit(change);
  return runtime;
}

async function reconnect(phone, runtime) {
  phone.services.network.setOnline(true);
  await runtime.queue.flush();
}

const listSentTitles = (phone) => phone.api.listRequests('POST', '/tasks').map(({ body }) => body.title);
const listQueue = (runtime) => runtime.store.getState().queue.map(({ label, status }) => [label, status]);

test('500 changes survive a restart and are sent in order', async () => {
  const phone = await createPhone();
  const titles = Array.from({ length: 500 }, (_, index) => `Task ${index}`);
  await queueOffline(
    phone,
    titles.map((title) => buildTaskCreation(title)),
  );

  const restarted = await startRuntime(phone);
  await reconnect(phone, restarted);

  expect(listSentTitles(phone)).toEqual(titles);
  expect(listQueue(restarted)).toEqual([]);
});

test('after the network drops behind A and B is refused, A is sent once and C is saved', async () => {
  const phone = await createPhone();
  const runtime = await queueOffline(
    phone,
    ['A', 'B', 'C'].map((title) => buildTaskCreation(title)),
  );
  phone.api.on('POST /tasks', ({ body }) => (body.title === 'A' ? body : NO_RESPONSE));
  await reconnect(phone, runtime);

  phone.api.on('POST /tasks', ({ body }) =>
    body.title === 'B' ? refuse(422, 'invalid_value', 'Not allowed.') : body,
  );
  await runtime.queue.flush();

  expect(listSentTitles(phone)).toEqual(['A', 'B', 'B', 'C']);
  expect(runtime.store.getState().queue).toMatchObject([
    { label: 'B', status: ChangeStatus.Refused, error: { message: 'Not allowed.' } },
  ]);
});

test('a refusal also takes out the changes that refer to its record', async () => {
  const phone = await createPhone();
  const parent = buildTaskCreation('Parent');
  const runtime = await queueOffline(phone, [parent, buildTaskCreation('Child', parent.createdId)]);
  phone.api.on('POST /tasks', refuse(403, 'forbidden'));

  await reconnect(phone, runtime);

  expect(listSentTitles(phone)).toEqual(['Parent']);
  expect(listQueue(runtime)).toEqual([
    ['Parent', ChangeStatus.Refused],
    ['Child', ChangeStatus.Refused],
  ]);
});

test('a change on which the server fails is kept and blocks no other', async () => {
  const phone = await createPhone();
  const runtime = await queueOffline(phone, [buildTaskCreation('A'), buildTaskCreation('B')]);
  phone.api.on('POST /tasks', ({ body }) => (body.title === 'A' ? refuse(500, 'internal') : body));

  await reconnect(phone, runtime);

  expect(listQueue(runtime)).toEqual([['A', ChangeStatus.Failed]]);
});

test('an error within its grace period keeps the change queued', async () => {
  const phone = await createPhone();
  const grace = { errorCode: 'expired', until: Date.now() + 60_000 };
  const runtime = await queueOffline(phone, [{ ...buildTaskCreation('A'), grace }]);
  phone.api.on('POST /tasks', refuse(422, 'expired'));

  await reconnect(phone, runtime);

  expect(listQueue(runtime)).toEqual([['A', ChangeStatus.Queued]]);
});

test('a refusal while the form waits is thrown and leaves nothing queued', async () => {
  const phone = await createPhone();
  const runtime = await startRuntime(phone);
  phone.api.on('POST /tasks', refuse(422, 'invalid_value', 'Not allowed.'));

  await expect(runtime.queue.submit(buildTaskCreation('A'))).rejects.toThrow('Not allowed.');

  expect(listQueue(runtime)).toEqual([]);
});

test('an edit that loses one field sends its other fields again', async () => {
  const phone = await createPhone();
  const id = randomUUID();
  const values = { title: 'Mine', status: 'done' };
  const body = { ...values, previousValues: { title: 'Original', status: 'todo' } };
  const runtime = await queueOffline(phone, [
    {
      label: 'Edit',
      method: 'PATCH',
      url: `/tasks/${id}`,
      body,
      recordId: id,
      entities: ['task'],
      patches: [{ entity: 'task', id, values }],
    },
  ]);
  const conflict = refuse(409, 'edit_conflict', 'Lost.', {
    fields: { title: 'Changed.' },
    current: { id, title: 'Theirs' },
  });
  phone.api.on('PATCH /tasks/{id}', (request) => (request.body.title ? conflict : { id }));

  await reconnect(phone, runtime);

  expect(phone.api.listRequests('PATCH').at(-1).body).toEqual({
    status: 'done',
    previousValues: { status: 'todo' },
  });
  expect(listQueue(runtime)).toEqual([['Edit', ChangeStatus.Replaced]]);
});

test('a token that expires during the flush is refreshed and loses no change', async () => {
  const phone = await createPhone();
  const runtime = await queueOffline(phone, [buildTaskCreation('A'), buildTaskCreation('B')]);
  phone.api.on('POST /tasks', ({ body, headers }) =>
    body.title === 'B' && headers.Authorization === 'Bearer access-1' ? refuse(401, 'unauthenticated') : body,
  );
  phone.api.on('POST /auth/refresh', { accessToken: 'access-2' });

  await reconnect(phone, runtime);

  expect(listSentTitles(phone)).toEqual(['A', 'B', 'B']);
  expect(listQueue(runtime)).toEqual([]);
});

test('unsent changes wait through a sign-out and are sent only as their member', async () => {
  const phone = await createPhone();
  const { member, company } = phone;
  const runtime = await queueOffline(phone, [buildTaskCreation('A')]);
  await runtime.session.signOut();

  await runtime.session.signIn({
    accessToken: 'other',
    refreshToken: 'other',
    member: { ...member, id: randomUUID() },
    company,
  });
  await reconnect(phone, runtime);
  await runtime.session.signOut();
  await runtime.session.signIn({ accessToken: 'own', refreshToken: 'own', member, company });
  await runtime.queue.flush();

  expect(phone.api.listRequests('POST', '/tasks').map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer own',
  ]);
});

test('full storage gives up the cache to keep a change', async () => {
  const phone = await createPhone();
  const runtime = await queueOffline(phone, []);
  await AsyncStorage.setItem('cache/1/large', '{}');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await runtime.queue.submit(buildTaskCreation('A'));

  expect(await AsyncStorage.getItem('cache/1/large')).toBeNull();
  expect(listQueue(await startRuntime(phone))).toEqual([['A', ChangeStatus.Queued]]);
});

test('a change that cannot be stored is reported, not confirmed', async () => {
  const runtime = await queueOffline(await createPhone(), []);
  const failure = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);

  await expect(runtime.queue.submit(buildTaskCreation('A'))).rejects.toThrow('storage is full');

  expect(listQueue(runtime)).toEqual([]);
});

test('a change stored in format 1 is sent', async () => {
  const phone = await createPhone();
  const memberId = phone.member.id;
  await AsyncStorage.setItem(
    `queue/${memberId}/c1`,
    `{"formatVersion":1,"id":"c1","sequence":1,"memberId":"${memberId}","createdAt":"2027-01-11T07:00:00.000Z",
      "status":"queued","label":"A","method":"POST","url":"/tasks","body":{"projectId":"p1","title":"A"},
      "entities":["task"],"patches":[]}`,
  );

  await (await startRuntime(phone)).queue.flush();

  expect(listSentTitles(phone)).toEqual(['A']);
});

test('a list that took an estimate from a change syncs again from before the estimate', async () => {
  const phone = await createPhone();
  const runtime = await queueOffline(phone, []);
  const listKey = ['list', 'project', '/projects', {}];
  const setSyncedAt = (syncedAt) =>
    runtime.queryClient.setQueryData(listKey, { items: [{ id: 'p1' }], syncedAt });
  setSyncedAt('2027-03-01T09:00:00Z');
  await runtime.queue.submit({
    ...buildTaskCreation('A'),
    patches: [{ entity: 'project', id: 'p1', values: { progress: 50 } }],
  });
  setSyncedAt('2027-03-01T11:00:00Z');

  await reconnect(phone, runtime);

  expect(runtime.queryClient.getQueryData(listKey).syncedAt).toBe('2027-03-01T09:00:00Z');
});
