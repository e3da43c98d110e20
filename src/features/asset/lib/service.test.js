import { describeService } from './service';

test.each([
  [null, 'available', 'No service planned'],
  ['2027-03-09', 'available', 'Next service 9 Mar'],
  ['2027-03-08', 'available', 'Service due Mon 8 Mar'],
  ['2027-03-01', 'in_use', 'Service due today'],
  ['2027-02-28', 'maintenance', 'Service overdue since Sun 28 Feb'],
  ['2027-02-28', 'retired', 'No service planned'],
])('on 1 March, a service on %s of an asset that is %s reads %s', (serviceDue, status, expected) => {
  expect(describeService({ serviceDue, status }, '2027-03-01').text).toBe(expected);
});
