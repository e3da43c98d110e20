export { CompanyNameField } from './components/CompanyNameField';
export { CurrencyField } from './components/CurrencyField';
export { TimeZoneField } from './components/TimeZoneField';
export { useUpdateCompany } from './hooks/useUpdateCompany';
export { formatCurrency, formatTimeZone, getRegionDefaults, TIME_ZONE_RULES } from './lib/region';
export { MODULES } from './lib/modules';
