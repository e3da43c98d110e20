import { useApiMutation } from '../../../api';

export function useUpdateCompany() {
  const mutate = useApiMutation();
  /** @param {import('../../../api/schema').components['schemas']['CompanyUpdate']} changes */
  return (changes) => mutate({ method: 'PATCH', url: '/company', data: changes, entities: ['company'] });
}
