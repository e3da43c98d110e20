import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp, setOnline } from '../../../test/renderApp';

test('a task that is finished offline leaves Home', async () => {
  const phone = await createPhone();
  const task = buildRecord('Task', { title: 'Pour slab', status: 'doing', assigneeId: phone.member.id });
  phone.api.on('GET /home', { projects: { openTasks: [{ task, projectName: 'Riverside' }] } });
  await renderApp(phone, 'Home');
  const finishButton = await screen.findByLabelText('Finish Pour slab');
  await setOnline(phone, false);

  fireEvent.press(finishButton);

  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

test('the tile of one overdue project opens that project', async () => {
  const phone = await createPhone({ role: 'manager' });
  const project = buildRecord('Project', { name: 'Mill Lane', deadline: '2027-02-26' });
  const overdue = { count: 1, projectId: project.id, name: project.name, deadline: project.deadline };
  phone.api.seed('/projects', [project]);
  phone.api.on('GET /home', { date: '2027-03-01', projects: { openTasks: [], overdue } });
  await renderApp(phone, 'Home');

  fireEvent.press(await screen.findByText('By 3 days · Mill Lane'));

  expect(await screen.findByText('Mill Lane')).toBeOnTheScreen();
});
