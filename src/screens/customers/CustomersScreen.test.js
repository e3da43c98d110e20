import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp, setOnline } from '../../../test/renderApp';

const cafe = buildRecord('Customer', { name: 'Café Núñez', phone: '020 7946 0321', stage: 'active' });
const harbour = buildRecord('Customer', { name: 'Harbour Homes', stage: 'lead' });

async function openCustomers({ role = 'manager', customers = [cafe, harbour] } = {}) {
  const phone = await createPhone({ role });
  phone.api.seed('/customers', customers);
  await renderApp(phone, 'Customers');
  return phone;
}

const searchFor = (text) => fireEvent.changeText(screen.getByLabelText('Search name, phone or e-mail'), text);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test.each(['nunez', 'NÚÑEZ', '02079460321'])('offline, a search for %s has one hit', async (term) => {
  const phone = await openCustomers();
  await screen.findByText(harbour.name);
  await setOnline(phone, false);

  searchFor(term);

  await waitFor(() => expect(screen.queryByText(harbour.name)).toBeNull());
  expect(screen.getByText(cafe.name)).toBeOnTheScreen();
});

test('a stage chip shows its count and filters the list', async () => {
  await openCustomers();
  await screen.findByText(cafe.name);
  const chip = screen.getByRole('radio', { name: 'Active' });

  fireEvent.press(chip);

  expect(chip).toHaveTextContent('Active1');
  expect(screen.queryByText(harbour.name)).toBeNull();
  expect(screen.getByText(cafe.name)).toBeOnTheScreen();
});

test('a search without a match can be cleared', async () => {
  await openCustomers();
  await screen.findByText(cafe.name);
  searchFor('Harlow');
  await screen.findByText('No match for “Harlow”');

  await pressButton('Clear search');

  expect(await screen.findByText(cafe.name)).toBeOnTheScreen();
});

test('further pages load without scrolling, so that they are there offline', async () => {
  const phone = await createPhone();
  const pages = {
    first: { items: [cafe], nextCursor: 'second' },
    second: { items: [], nextCursor: 'third' },
    third: { items: [harbour] },
  };
  phone.api.on('GET /customers', ({ params }) => pages[params.cursor ?? 'first']);

  await renderApp(phone, 'Customers');

  expect(await screen.findByText(harbour.name)).toBeOnTheScreen();
});

test('while the phone lacks some customers, a search goes to the server', async () => {
  const phone = await createPhone();
  phone.api.on('GET /customers', ({ params }) => {
    if (params.cursor) return refuse(500, 'internal');
    return params.search ? { items: [harbour] } : { items: [cafe], nextCursor: 'second' };
  });
  await renderApp(phone, 'Customers');
  await screen.findByText(cafe.name);

  searchFor('harbour');

  expect(await screen.findByText(harbour.name)).toBeOnTheScreen();
});

test('an employee’s empty list offers no way to add', async () => {
  await openCustomers({ role: 'employee', customers: [] });

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create|Add|Import/ })).toBeNull();
});

test('a new customer needs a name', async () => {
  const phone = await openCustomers({ customers: [] });
  await pressButton('Create first customer');

  await pressButton('Save');

  expect(await screen.findByText('Enter the customer’s name.')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST', '/customers')).toEqual([]);
});

test('a customer created offline opens at once, marked To sync', async () => {
  const phone = await openCustomers({ customers: [] });
  await pressButton('Create first customer');
  await setOnline(phone, false);

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ashby Dental');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Ashby Dental' })).toBeOnTheScreen();
  expect(screen.getByText('To sync')).toBeOnTheScreen();
});
