import { screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

async function openProject(phone, costs) {
  const project = buildRecord('Project', { name: 'Riverside' });
  phone.api.seed('/projects', [project]);
  phone.api.on('GET /projects/{id}/costs', costs);
  await renderApp(phone, 'ProjectDetail', { id: project.id });
  return project;
}

test('costs above the budget say by how much', async () => {
  await openProject(await createPhone({ role: 'manager' }), {
    totalCost: '1000.1',
    materialCost: '1000.1',
    budget: '1000',
  });

  expect(await screen.findByText('€0.10 over')).toBeOnTheScreen();
});

test('hours without a pay rate are not shown as a cost of zero', async () => {
  const phone = await createPhone({ role: 'manager' });
  const labour = {
    cost: '0',
    durationSeconds: 7200,
    unconfirmedSeconds: 0,
    unratedSeconds: 7200,
    unratedMemberIds: [phone.member.id],
  };

  await openProject(phone, { totalCost: '0', labour });

  expect(await screen.findByText('2h 00m without a pay rate')).toBeOnTheScreen();
  expect(screen.getByText('No rate')).toBeOnTheScreen();
});

test('an employee’s phone never asks for costs', async () => {
  const phone = await createPhone({ role: 'employee' });

  const project = await openProject(phone, { totalCost: '0' });

  await screen.findAllByText('Riverside');
  expect(phone.api.listRequests('GET', `/projects/${project.id}/costs`)).toEqual([]);
});
