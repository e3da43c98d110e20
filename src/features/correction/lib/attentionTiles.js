import { formatDate, toLocalDate } from '../../../lib/dates';

const openReview = (navigation) => navigation.navigate('TimesheetReview');

const describeOldest = (instant, home, { timeZone }) =>
  instant && `Oldest from ${formatDate(toLocalDate(instant, timeZone), home.date)}`;

export const getUnconfirmedTile = (home, session) => ({
  count: home.corrections?.unconfirmedCount,
  icon: 'timer',
  tone: 'warning',
  label: 'Missed clock-outs',
  caption: describeOldest(home.corrections?.oldestUnconfirmedAt, home, session),
  open: openReview,
});

export const getRequestTile = (home, session) => ({
  count: home.corrections?.openRequestCount,
  icon: 'create',
  tone: 'teal',
  label: 'Time corrections',
  caption: describeOldest(home.corrections?.oldestRequestAt, home, session),
  open: openReview,
});
