import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getTimeZone: () => getCalendars()[0].timeZone,
  getCurrency: () => getLocales()[0].currencyCode,
  getDecimalSeparator: () => getLocales()[0].decimalSeparator,
};
