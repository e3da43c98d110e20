import { toEmailUrl, toPhoneUrl } from './links';

test.each([
  ['020 7946 0321', 'tel:02079460321'],
  ['+44 (0)20 7946 0321', 'tel:+442079460321'],
  ['(030) 12/34-56', 'tel:030123456'],
  ['020 7946 0321 ext. 12', 'tel:02079460321'],
  ['020 7946 0321 / 07700 900231', 'tel:02079460321'],
])('the phone number %s is dialled as %s', (phone, expected) => {
  expect(toPhoneUrl(phone)).toBe(expected);
});

test('an e-mail address cannot add parameters to its link', () => {
  expect(toEmailUrl('r?d@example.com')).toBe('mailto:r%3Fd@example.com');
});
