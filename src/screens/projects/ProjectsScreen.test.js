import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp } from '../../../test/renderApp';

async function renderProjects(projects, role = 'manager') {
  const phone = await createPhone({ role });
  phone.api.seed(
    '/projects',
    projects.map((values) => buildRecord('Project', values)),
  );
  await renderApp(phone, 'Projects');
}

test('an overdue project comes first, and a done one last', async () => {
  await renderProjects([
    { name: 'Project done', status: 'done', deadline: '2001-01-01' },
    { name: 'Project on schedule', status: 'active', deadline: '2199-01-01' },
    { name: 'Project late', status: 'active', deadline: '2002-01-01' },
  ]);

  const names = await screen.findAllByText(/^Project /);

  expect(names.map((name) => name.props.children)).toEqual([
    'Project late',
    'Project on schedule',
    'Project done',
  ]);
  expect(screen.getAllByText('Overdue')).toHaveLength(1);
});

test('an archived project shows only under Archived', async () => {
  await renderProjects([{ name: 'Riverside' }, { name: 'Old yard', status: 'archived' }]);
  await screen.findByText('Riverside');
  expect(screen.queryByText('Old yard')).toBeNull();

  fireEvent.press(screen.getByText('Archived'));

  expect(await screen.findByText('Old yard')).toBeOnTheScreen();
});

test('the search finds a project by its customer, regardless of accents', async () => {
  await renderProjects([{ name: 'Terrace', customerName: 'Café Núñez' }, { name: 'Riverside' }]);
  fireEvent.press(await screen.findByLabelText('Search projects'));

  fireEvent.changeText(screen.getByLabelText('Search project or customer'), 'nunez');

  await waitFor(() => expect(screen.queryByText('Riverside')).toBeNull());
  expect(screen.getByText('Terrace')).toBeOnTheScreen();
});

test('the empty list leads a manager to the form', async () => {
  await renderProjects([]);

  fireEvent.press(await screen.findByText('Create first project'));

  expect(await screen.findByText('New project')).toBeOnTheScreen();
});

test('the empty list offers an employee no button', async () => {
  await renderProjects([], 'employee');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.queryByText('Create first project')).toBeNull();
});

test('a server error shows the retry banner', async () => {
  const phone = await createPhone();
  phone.api.on('GET /projects', refuse(500, 'internal'));

  await renderApp(phone, 'Projects');

  expect(await screen.findByText('Couldn’t load projects')).toBeOnTheScreen();
});
