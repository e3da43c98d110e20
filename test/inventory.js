import { buildRecord } from './contract';
import { createPhone } from './createPhone';

export const buildMaterial = (values) =>
  buildRecord('Material', { name: 'Cement', unit: 'bags', quantity: '10', minQuantity: '5', ...values });

/** Returns a phone whose company has `materials` and one active `project`. */
export async function createStockPhone(materials, phoneOptions) {
  const phone = await createPhone(phoneOptions);
  const project = buildRecord('Project', { name: 'Riverside', status: 'active' });
  phone.api.seed('/materials', materials);
  phone.api.seed('/projects', [project]);
  return { ...phone, project };
}
