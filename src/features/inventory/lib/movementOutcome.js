import { formatNumber } from '../../../lib/numbers';
import { formatQuantity } from './labels';
import { previewChange } from './stock';

/** Returns the props of the banner that says what `change` does to the stock of `material`. */
export function describeOutcome(material, change) {
  const { quantity, lowStock } = previewChange(material, change);
  if (Number(quantity) < 0) {
    return {
      tone: 'danger',
      title: `Only ${formatQuantity(material.quantity, material.unit)} left`,
      text: 'Stock can’t go below 0. If there is more on site, log it as stock in first.',
    };
  }
  const title = `This ${change.gt(0) ? 'makes' : 'leaves'} ${formatQuantity(quantity, material.unit)}`;
  const minimum = `the minimum of ${formatNumber(material.minQuantity)}`;
  if (!lowStock) return { tone: 'neutral', icon: 'cube', title, text: `That is above ${minimum}.` };
  const position = Number(quantity) === Number(material.minQuantity) ? minimum : `under ${minimum}`;
  const text = material.lowStock
    ? `That is still ${position}.`
    : `That is ${position}, so managers will be notified.`;
  return { tone: 'warning', title, text };
}
