import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp, setOnline } from '../../../test/renderApp';

/** Opens a project with four tasks, of which the list holds one that the member is doing. */
async function renderProject({ role = 'employee', task: taskValues, project: projectValues } = {}) {
  const phone = await createPhone({ role });
  const project = buildRecord('Project', {
    name: 'Riverside',
    status: 'active',
    taskCount: 4,
    ...projectValues,
  });
  const task = buildRecord('Task', {
    projectId: project.id,
    title: 'Pour slab',
    status: 'doing',
    assigneeId: phone.member.id,
    ...taskValues,
  });
  phone.api.seed('/projects', [project]);
  phone.api.seed('/tasks', [task]);
  await renderApp(phone, 'ProjectDetail', { id: project.id });
  await screen.findByText('Pour slab');
  return { phone, project, task };
}

test('finishing a task offline updates the progress at once', async () => {
  const { phone } = await renderProject();
  await setOnline(phone, false);

  fireEvent.press(screen.getByLabelText('Finish Pour slab'));

  expect(await screen.findByText('1 of 4 tasks done')).toBeOnTheScreen();
  expect(screen.getByText('To sync')).toBeOnTheScreen();
});

test('Undo restores the status and the progress', async () => {
  const { phone } = await renderProject();
  await setOnline(phone, false);
  fireEvent.press(screen.getByLabelText('Finish Pour slab'));

  fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByLabelText('Finish Pour slab')).toBeOnTheScreen();
  expect(screen.getByText('0 of 4 tasks done')).toBeOnTheScreen();
});

test('a refused status change is undone and explained', async () => {
  const { phone } = await renderProject();
  phone.api.on('PATCH /tasks/{id}', refuse(403, 'forbidden', 'This task is no longer yours.'));

  fireEvent.press(screen.getByLabelText('Finish Pour slab'));

  expect(await screen.findByText('This task is no longer yours.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 4 tasks done')).toBeOnTheScreen();
});

test('an edit sends only the changed field, with its previous value', async () => {
  const { phone } = await renderProject();
  fireEvent.press(screen.getByText('Pour slab'));
  fireEvent.changeText(await screen.findByLabelText('Title'), ' Pour ground slab ');

  fireEvent.press(screen.getByText('Save changes'));

  await waitFor(() => expect(phone.api.listRequests('PATCH')).toHaveLength(1));
  expect(phone.api.listRequests('PATCH')[0].body).toEqual({
    title: 'Pour ground slab',
    previousValues: { title: 'Pour slab' },
    updatedAt: expect.any(String),
  });
});

test('a task without a title is not sent', async () => {
  const { phone } = await renderProject();
  fireEvent.press(screen.getByText('Add task'));

  fireEvent.press(await screen.findByText('Save task'));

  expect(await screen.findByText('Say what needs to be done.')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST')).toEqual([]);
});

test('an employee can read, but not change, a task that is not theirs', async () => {
  await renderProject({ task: { assigneeId: null } });

  fireEvent.press(screen.getByText('Pour slab'));

  expect(await screen.findByText('You can only change tasks that are assigned to you.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Finish Pour slab')).toBeNull();
});

test('a manager deletes a task after confirming', async () => {
  const { phone, task } = await renderProject({ role: 'manager' });
  fireEvent.press(screen.getByText('Pour slab'));
  fireEvent.press(await screen.findByText('Delete task'));

  fireEvent.press(await screen.findByText('Delete'));

  await waitFor(() => expect(phone.api.listRequests('DELETE', `/tasks/${task.id}`)).toHaveLength(1));
});

test('an archived project takes tasks again once it is restored', async () => {
  await renderProject({ role: 'manager', project: { status: 'archived' } });
  expect(screen.queryByText('Add task')).toBeNull();
  fireEvent.press(screen.getByLabelText('Project menu'));

  fireEvent.press(await screen.findByText('Restore project'));

  expect(await screen.findByText('Add task')).toBeOnTheScreen();
});
