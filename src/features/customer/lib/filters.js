import { matchesSearch } from '../../../lib/search';

/** The filter of `GET /customers`. A phone number is found however it is spaced. */
export function matchesCustomer({ name, phone, email, stage }, params) {
  if (params.stage && stage !== params.stage) return false;
  return !params.search || matchesSearch(params.search, [name, phone, phone?.replace(/\D/g, ''), email]);
}

export const belongsToCustomer = (record, params) => record.customerId === params.customerId;
