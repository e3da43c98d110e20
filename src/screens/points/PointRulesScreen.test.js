import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, renderApp, setOnline } from '../../../test/renderApp';

const RULES = { onTimePoints: 5, taskDonePoints: 10, streakPoints: 20 };

async function renderRules() {
  const phone = await createPhone({ role: 'admin' });
  phone.api.on('GET /point-rules', RULES);
  await renderApp(phone, 'Admin', { tab: 'points' });
  await screen.findByDisplayValue('20');
  return phone;
}

test('the stepper changes one rule', async () => {
  const phone = await renderRules();
  fireEvent.press(screen.getByLabelText('More points: On time'));

  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Points saved');
  expect(phone.api.listRequests('PATCH', '/point-rules')[0].body).toEqual({ ...RULES, onTimePoints: 6 });
});

test('a value above the limit is not sent', async () => {
  const phone = await renderRules();
  fireEvent.changeText(screen.getByLabelText('Points: Streak'), '5000');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Enter a whole number from 0 to 1000.')).toBeOnTheScreen();
  expect(phone.api.listRequests('PATCH')).toEqual([]);
});

test('saving offline says that it needs a connection, and keeps the value', async () => {
  const phone = await renderRules();
  await setOnline(phone, false);
  fireEvent.changeText(screen.getByLabelText('Points: Streak'), '50');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points: Streak')).toHaveDisplayValue('50');
});
