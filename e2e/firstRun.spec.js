const { createEmail, expect, PASSWORD, test } = require('./support');

test('check 1: a new company starts with every module and empty lists', async ({ openDevice }) => {
  const phone = await openDevice(null);

  await phone.tap('Create company');
  await phone.fill('Company name', 'Test Company');
  await phone.fill('Your name', 'Test Admin');
  await phone.fill('E-mail', createEmail());
  await phone.fill('Password', PASSWORD);
  await phone.tap('Create company');

  await expect(phone.getByText('Get started')).toBeVisible();
  await phone.openTab('Projects');
  await expect(phone.getByText('No projects yet — add one')).toBeVisible();
  await phone.openTab('Calendar');
  await expect(phone.getByRole('radio', 'Week')).toBeVisible();

  const emptyTextsByEntry = {
    Customers: 'No customers yet — add one',
    Leave: 'Nothing here yet',
    Assets: 'No assets yet — add one',
    'Materials & stock': 'No materials yet — add one',
    Timesheet: 'No sessions in this week',
    Reports: 'No hours in this period',
    Leaderboard: /^No points/,
  };
  for (const [entry, emptyText] of Object.entries(emptyTextsByEntry)) {
    await phone.openFromMore(entry);
    await expect(phone.getByText(emptyText).first()).toBeVisible();
    await phone.tap(/^Back$/);
  }

  await phone.openFromMore('Admin');
  await expect(phone.page.getByRole('switch', { checked: true })).toHaveCount(10);
});
