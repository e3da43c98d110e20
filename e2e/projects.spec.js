const { addMember, callApi, createAdmin, expect, test } = require('./support');

const LIVE_UPDATE_TIMEOUT_MS = 10_000;

/** Creates a company whose employee is doing the first of the four tasks of the project Riverside. */
async function createProjectTeam() {
  const admin = await createAdmin();
  const employee = await addMember(admin, 'employee');
  const project = await callApi(admin, 'POST', '/projects', { name: 'Riverside', status: 'active' });
  const addTask = (values) => callApi(admin, 'POST', '/tasks', { projectId: project.id, ...values });
  const task = await addTask({ title: 'Pour slab', status: 'doing', assigneeId: employee.member.id });
  for (const title of ['Fix rebar', 'Lay drainage', 'Fit stairs']) await addTask({ title });
  return { admin, employee, task };
}

async function openProject(device) {
  await device.openTab('Projects');
  await device.tap(/Riverside.*0%/);
  await expect(device.getByText('Fix rebar')).toBeVisible();
  return device;
}

async function renameTask(device, title, newTitle) {
  await device.tap(new RegExp(`^${title}`));
  await device.fill('Title', newTitle);
  await device.tap('Save changes');
  await expect(device.getByRole('dialog')).toBeHidden();
}

for (const [channel, isWebSocketBlocked] of [
  ['with the WebSocket', false],
  ['with the WebSocket blocked', true],
]) {
  test(`check 9: one of four tasks done shows 25 % on a second device, ${channel}`, async ({
    openDevice,
  }) => {
    const { admin, employee } = await createProjectTeam();
    const firstDevice = await openProject(await openDevice(employee));
    const secondDevice = await openProject(await openDevice(admin, { isWebSocketBlocked }));

    await firstDevice.tap('Finish Pour slab');

    await expect(secondDevice.getByRole('progressbar', 'Progress').last()).toHaveText('25%', {
      timeout: LIVE_UPDATE_TIMEOUT_MS,
    });
  });
}

test('an earlier offline title loses, and its author is told', async ({ openDevice }) => {
  const { admin, employee } = await createProjectTeam();
  const offlineDevice = await openProject(await openDevice(employee));
  const onlineDevice = await openProject(await openDevice(admin));
  await offlineDevice.setOffline(true);
  await renameTask(offlineDevice, 'Pour slab', 'Pour east slab');
  await renameTask(onlineDevice, 'Pour slab', 'Pour west slab');

  await offlineDevice.setOffline(false);

  await expect(offlineDevice.getByText('A newer change replaced yours').last()).toBeVisible();
  await expect(offlineDevice.getByRole('button', /^Pour west slab/)).toBeVisible();
});

test('a later offline title wins, and its author is told', async ({ openDevice }) => {
  const { admin, employee } = await createProjectTeam();
  const offlineDevice = await openProject(await openDevice(employee));
  const onlineDevice = await openProject(await openDevice(admin));
  await offlineDevice.setOffline(true);
  await renameTask(onlineDevice, 'Pour slab', 'Pour west slab');
  await renameTask(offlineDevice, 'Pour slab', 'Pour east slab');

  await offlineDevice.setOffline(false);

  await expect(offlineDevice.getByText('Your change replaced someone else’s').last()).toBeVisible();
  await expect(onlineDevice.getByRole('button', /^Pour east slab/)).toBeVisible();
});

test('a task finished offline and a due date changed meanwhile both hold', async ({ openDevice }) => {
  const { admin, employee, task } = await createProjectTeam();
  const device = await openProject(await openDevice(employee));
  await device.setOffline(true);
  await device.tap('Finish Pour slab');
  await expect(device.getByText('1 change waiting').last()).toBeVisible();
  await callApi(admin, 'PATCH', `/tasks/${task.id}`, { dueDate: '2099-06-01' });

  await device.setOffline(false);

  await expect
    .poll(() => callApi(admin, 'GET', `/tasks/${task.id}`))
    .toMatchObject({ status: 'done', dueDate: '2099-06-01' });
});

test('a project created offline opens without a loading error', async ({ openDevice }) => {
  const device = await openDevice(await createAdmin());
  await device.openTab('Projects');
  await expect(device.getByText('No projects yet — add one')).toBeVisible();
  await device.setOffline(true);

  await device.tap('Create first project');
  await device.fill('Name', 'Quayside');
  await device.tap('Create project');

  await expect(device.getByRole('button', 'Add task')).toBeVisible();
  await expect(device.getByText(/^Couldn’t load/)).toHaveCount(0);
});

test('a project and its task, both created offline, survive a restart and are saved', async ({
  openDevice,
}) => {
  const admin = await createAdmin();
  const device = await openDevice(admin);
  await device.openTab('Projects');
  await expect(device.getByText('No projects yet — add one')).toBeVisible();
  await device.setOffline(true);
  await device.tap('Create first project');
  await device.fill('Name', 'Quayside');
  await device.tap('Create project');
  await device.tap('Add task');
  await device.fill('Title', 'Book the survey');
  await device.tap('Save task');
  await expect(device.getByText('2 changes waiting').last()).toBeVisible();

  await device.restart();
  await device.openTab('Projects');
  await device.tap(/Quayside.*To sync/);
  await expect(device.getByRole('button', /^Book the survey.*To sync/)).toBeVisible();
  await device.setOffline(false);

  await expect(device.getByText('To sync')).toHaveCount(0);
  const projects = await callApi(admin, 'GET', '/projects');
  expect(projects.items).toMatchObject([{ name: 'Quayside', taskCount: 1 }]);
});
