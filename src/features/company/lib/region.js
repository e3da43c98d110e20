// Hermes has no Intl.supportedValuesOf, so the zones (the tz database's zone.tab) and the currencies
// (ISO 4217) are data files.
import { formatTime } from '../../../lib/dates';
import { compareText } from '../../../lib/search';
import currencyNames from './currencies.json';
import countriesByTimeZone from './timeZones.json';

/** "New York" for "America/New_York". */
export const formatTimeZone = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

/** "British Pound" for "GBP". */
export const formatCurrency = (currency) => currencyNames[currency] ?? currency;

export const TIME_ZONE_OPTIONS = Object.entries(countriesByTimeZone)
  .map(([value, country]) => ({ value, label: formatTimeZone(value), caption: country }))
  .sort((first, second) => compareText(first.label, second.label));

export const CURRENCY_OPTIONS = Object.entries(currencyNames).map(([value, label]) => ({
  value,
  label,
  caption: value,
}));

function isKnownToPhone(timeZone) {
  try {
    formatTime(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

/** An older phone lacks the newest zone names, and could then show no time at all. */
export const TIME_ZONE_RULES = {
  validate: (timeZone) =>
    isKnownToPhone(timeZone) || 'This phone doesn’t know this time zone. Pick a nearby city.',
};

/** Returns the phone's `timeZone` and `currency`, or a default where the server would refuse its value. */
export function getRegionDefaults(locale) {
  const timeZone = locale.getTimeZone();
  const currency = locale.getCurrency();
  return {
    timeZone: timeZone?.includes('/') ? timeZone : 'UTC',
    currency: currency in currencyNames ? currency : 'EUR',
  };
}
