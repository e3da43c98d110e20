import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

async function createPhoneWithTasks() {
  const phone = await createPhone();
  const project = buildRecord('Project', { name: 'Riverside', status: 'active' });
  const archivedProject = buildRecord('Project', { status: 'archived' });
  const ownTask = buildRecord('Task', {
    title: 'Own task',
    projectId: project.id,
    assigneeId: phone.member.id,
  });
  phone.api.seed('/projects', [project, archivedProject]);
  phone.api.seed('/tasks', [
    ownTask,
    buildRecord('Task', { title: 'Unassigned task', projectId: project.id }),
    buildRecord('Task', {
      title: 'Archived task',
      projectId: archivedProject.id,
      assigneeId: phone.member.id,
    }),
  ]);
  return { phone, ownTask };
}

test('Mine lists own tasks outside archived projects', async () => {
  await renderApp((await createPhoneWithTasks()).phone, 'AllTasks');
  await screen.findByText('Riverside');

  expect(screen.getAllByText(/ task$/).map((title) => title.props.children)).toEqual(['Own task']);
});

test('Everyone also lists unassigned tasks', async () => {
  await renderApp((await createPhoneWithTasks()).phone, 'AllTasks');

  fireEvent.press(await screen.findByText('Everyone'));

  expect(await screen.findByText('Unassigned · Riverside')).toBeOnTheScreen();
});

test('a link to a task opens its sheet', async () => {
  const { phone, ownTask } = await createPhoneWithTasks();

  await renderApp(phone, 'AllTasks', { taskId: ownTask.id });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Own task');
});

test('a link to a deleted task says so', async () => {
  const { phone } = await createPhoneWithTasks();

  await renderApp(phone, 'AllTasks', { taskId: buildRecord('Task').id });

  expect(await screen.findByText('Refused by the fake API.')).toBeOnTheScreen();
});
