import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, renderApp } from '../../../test/renderApp';

async function openCompanyForm() {
  const phone = await createPhone({ role: 'admin' });
  await renderApp(phone, 'CompanyForm');
  await screen.findByLabelText('Company name');
  return phone;
}

test('a time zone is found by its country and saved', async () => {
  const phone = await openCompanyForm();

  fireEvent.press(screen.getByRole('button', { name: 'Time zone: Berlin' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'ireland');
  fireEvent.press(screen.getByText('Dublin'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Company settings saved');
  expect(phone.api.listRequests('PATCH', '/company')[0].body).toEqual({
    name: 'Test Company',
    timeZone: 'Europe/Dublin',
    currency: 'EUR',
    leaveDaysPerYear: 20,
  });
});

test.each(['', '2,5', '367'])('the allowance “%s” is not sent', async (text) => {
  const phone = await openCompanyForm();

  fireEvent.changeText(screen.getByLabelText('Leave days a year'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter whole days, from 0 to 366.')).toBeOnTheScreen();
  expect(phone.api.listRequests('PATCH')).toEqual([]);
});
