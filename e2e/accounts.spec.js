const { test, expect, PASSWORD, addMember, callApi, createAdmin, createEmail } = require('./support');

const CODE_PATTERN = /^[A-Z0-9]{4} [A-Z0-9]{4}$/m;
const NEW_PASSWORD = 'a-new-password';

async function openAdminTab(device, tabName) {
  await device.openFromMore('Admin');
  await device.tap(tabName, 'tab');
}

async function waitForMailedCode(address) {
  const findMail = async () =>
    (await callApi(null, 'GET', '/dev/mail'))?.findLast(({ To }) => To === address);
  await expect.poll(findMail).toBeTruthy();
  return (await findMail()).Body.match(CODE_PATTERN)[0];
}

async function joinWithCode(device, code, email) {
  await device.tap('Use invite code');
  await device.fill('Invite code', code);
  await device.fill('Your name', 'Marcus Reid');
  await device.fill('E-mail', email);
  await device.fill('Password', PASSWORD);
  await device.tap('Join company');
}

async function signIn(device, email, password) {
  await device.fill('E-mail', email);
  await device.fill('Password', password);
  await device.tap('Sign in');
}

async function chooseNewPassword(device, code) {
  await device.fill('Reset code', code);
  await device.fill('New password', NEW_PASSWORD);
  await device.tap('Save and sign in');
}

test('check 2: a second device joins with an invite code, as an employee without Admin', async ({
  openDevice,
}) => {
  const adminDevice = await openDevice(await createAdmin());
  await openAdminTab(adminDevice, 'Members');
  await adminDevice.tap('Invite people');
  await adminDevice.tap('Employee', 'radio');
  await adminDevice.tap('Create code');
  const code = await adminDevice.getByText(CODE_PATTERN).textContent();
  await adminDevice.tap('Close');

  const employeeDevice = await openDevice(null);
  await joinWithCode(employeeDevice, code, createEmail());

  await expect(adminDevice.getByRole('button', /^Marcus Reid/)).toContainText('Employee');
  await employeeDevice.openTab('More');
  await expect(employeeDevice.getByRole('button', /^Marcus Reid/)).toContainText('Employee');
  await expect(employeeDevice.getByRole('button', /^Admin/)).toHaveCount(0);
});

test('each address of a pasted list gets a code by e-mail that joins the company', async ({ openDevice }) => {
  const addresses = [createEmail(), createEmail()];
  const adminDevice = await openDevice(await createAdmin());
  await openAdminTab(adminDevice, 'Members');
  await adminDevice.tap('Invite people');
  await adminDevice.tap('Paste a list of e-mails');
  await adminDevice.fill('E-mail addresses', `Tom Baker <${addresses[0]}>; ${addresses[1]}`);
  await adminDevice.tap('Invite everyone');
  await expect(adminDevice.getByText('2 people invited')).toBeVisible();

  const employeeDevice = await openDevice(null);
  await joinWithCode(employeeDevice, await waitForMailedCode(addresses[1]), addresses[1]);

  await employeeDevice.openTab('More');
  await expect(employeeDevice.getByRole('button', /^Marcus Reid/)).toContainText('Test Company');
});

test('a forgotten password is replaced with an e-mailed code', async ({ openDevice }) => {
  const { email } = (await createAdmin()).member;
  const device = await openDevice(null);
  await device.fill('E-mail', email);
  await device.tap('Forgot password?');
  await device.tap('Send code');

  await chooseNewPassword(device, await waitForMailedCode(email));

  await device.openFromMore('Sign out');
  await signIn(device, email, PASSWORD);
  await expect(device.getByText('The e-mail or the password is wrong.')).toBeVisible();
  await signIn(device, email, NEW_PASSWORD);
  await expect(device.getByRole('tab', 'More')).toBeVisible();
});

test('a forgotten password is replaced with a code from an admin', async ({ openDevice }) => {
  const admin = await createAdmin();
  const { email } = (await addMember(admin, 'employee', 'Marcus Reid')).member;
  const adminDevice = await openDevice(admin);
  await openAdminTab(adminDevice, 'Members');
  await adminDevice.tap(/^Marcus Reid/);
  await adminDevice.tap(/^Reset password/);
  await adminDevice.tap('Create reset code');
  const code = await adminDevice.getByText(CODE_PATTERN).textContent();

  const employeeDevice = await openDevice(null);
  await employeeDevice.fill('E-mail', email);
  await employeeDevice.tap('Forgot password?');
  await employeeDevice.tap('I have a code');
  await chooseNewPassword(employeeDevice, code);

  await employeeDevice.openTab('More');
  await expect(employeeDevice.getByRole('button', /^Marcus Reid/)).toBeVisible();
});

test('deactivating a member signs their device out', async ({ openDevice }) => {
  const admin = await createAdmin();
  const employeeDevice = await openDevice(await addMember(admin, 'employee', 'Marcus Reid'));
  const adminDevice = await openDevice(admin);
  await openAdminTab(adminDevice, 'Members');
  await adminDevice.tap(/^Marcus Reid/);

  await adminDevice.tap(/^Active/, 'switch');
  await adminDevice.tap('Deactivate');

  await expect(employeeDevice.getByText('Welcome back')).toBeVisible();
});
