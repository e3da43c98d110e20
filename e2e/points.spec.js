const { addMember, callApi, createAdmin, expect, test } = require('./support');

test('a task finished on Home earns the points that the admin has set', async ({ openDevice }) => {
  const admin = await createAdmin();
  const employee = await addMember(admin, 'employee');
  const project = await callApi(admin, 'POST', '/projects', { name: 'Riverside' });
  await callApi(employee, 'POST', '/tasks', { projectId: project.id, title: 'Pour slab', status: 'doing' });
  const adminDevice = await openDevice(admin);
  await adminDevice.openFromMore('Admin');
  await adminDevice.tap('Points', 'tab');
  await adminDevice.fill('Points: Task done', '25');
  await adminDevice.tap('Save');
  await expect(adminDevice.getByText('Points saved')).toBeVisible();
  const device = await openDevice(employee);

  await device.tap('Finish Pour slab');

  await device.tap(/25 points.*1st in the team/);
  await expect(device.page.getByLabel('Rank 1, Test Employee, 25 points')).toBeVisible();
});
